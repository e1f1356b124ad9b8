import { fireEvent, screen, within } from "@testing-library/react-native";

import { failWithTimeout } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";

function buildSubject(bookingId, name, fields) {
  return {
    bookingId,
    name,
    userId: `user-${bookingId}`,
    siteName: "Riverside Towers",
    role: "helper",
    startDate: "2027-03-01",
    endDate: "2027-03-05",
    workedDays: 4.5,
    lastRatingDate: "2027-03-19",
    ...fields,
  };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
}

function pressStars(groupLabel, stars) {
  const group = within(screen.getByLabelText(groupLabel));
  fireEvent.press(group.getByRole("radio", { name: `${stars} out of 5 stars` }));
}

describe("rating one booking", () => {
  function renderRating(fields, rateBooking = {}) {
    const ratings = { canRate: true, refusal: null, given: null, received: null, ...fields };
    return renderApp("/bookings/b1/rate", {
      user: buildWorker(),
      routes: {
        "GET /bookings/b1/ratings": buildSubject("b1", "Patil Builders", ratings),
        "POST /bookings/b1/ratings": rateBooking,
      },
    });
  }

  test("sends nothing until a star is chosen", async () => {
    const { api } = await renderRating();

    await pressButton("Send rating");

    expect(api.getRequests("POST /bookings/b1/ratings")).toHaveLength(0);
  });

  test("sends the same stars, comment and id again after a timeout", async () => {
    const { api } = await renderRating({}, failWithTimeout);
    pressStars("How was it working together?", 4);
    fireEvent.changeText(screen.getByLabelText("Comment (optional)"), "Paid on time");

    await pressButton("Send rating");
    await pressButton("Send rating");

    const [first, second] = api.getRequests("POST /bookings/b1/ratings");
    expect(first.body).toEqual({ id: expect.any(String), stars: 4, comment: "Paid on time" });
    expect(second.body).toEqual(first.body);
  });

  test("shows the server's reason in place of the form once the window has closed", async () => {
    await renderRating({ canRate: false, refusal: { message: "The 14 days are over." } });

    expect(await screen.findByText("The 14 days are over.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send rating" })).toBeNull();
  });
});

describe("rating a crew", () => {
  function renderCrew(results = []) {
    const pages = {
      first: { items: [buildSubject("b1", "Meena"), buildSubject("b2", "Raju")], nextCursor: "2" },
      2: { items: [buildSubject("b3", "Salim")], nextCursor: null },
    };
    return renderApp("/ratings", {
      user: buildSeeker(),
      routes: {
        "GET /ratings/pending": ({ params }) => pages[params.cursor ?? "first"],
        "POST /ratings": { results },
      },
    });
  }

  function getSentStars(api) {
    return api
      .getRequests("POST /ratings")
      .map(({ body }) => body.ratings.map(({ bookingId, stars }) => [bookingId, stars]));
  }

  test("one request rates every page alike, except a worker who was changed", async () => {
    const { api } = await renderCrew();
    await screen.findByText("Salim");

    pressStars("Same for everyone", 5);
    pressStars("Rate Raju", 3);
    await pressButton("Send 3 ratings");

    expect(getSentStars(api)).toEqual([
      [
        ["b1", 5],
        ["b2", 3],
        ["b3", 5],
      ],
    ]);
  });

  test("leaves out workers with no stars", async () => {
    const { api } = await renderCrew();

    pressStars("Rate Raju", 4);
    await pressButton("Send rating");

    expect(getSentStars(api)).toEqual([[["b2", 4]]]);
  });

  test("says why a rating was refused", async () => {
    await renderCrew([{ bookingId: "b2", error: { message: "Too late." } }]);

    pressStars("Rate Raju", 4);
    await pressButton("Send rating");

    expect(await screen.findByText("1 rating was not saved. Too late.")).toBeOnTheScreen();
  });
});
