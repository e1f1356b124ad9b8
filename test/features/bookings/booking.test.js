import { fireEvent, screen } from "@testing-library/react-native";

import { addDays, getToday } from "@/utils/dates";

import renderApp, { advanceTime } from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";
import buildBooking from "./buildBooking";

function renderBooking(fields, user = buildSeeker()) {
  return renderApp("/bookings/booking-1", {
    user,
    routes: { "GET /bookings/booking-1": buildBooking(fields) },
  });
}

test("half a day's wages are shown with their paise", async () => {
  await renderBooking({ ratePerDay: 75_500, halfDays: 1, earnedAmount: 37_750, amountDue: 37_750 });

  expect(await screen.findAllByText("₹377.50")).toHaveLength(2);
});

test("pay beyond the earned wages is shown as an advance", async () => {
  await renderBooking({ earnedAmount: 80_000, paidAmount: 200_000, advanceAmount: 120_000 });

  expect(await screen.findByText("₹1,200")).toBeOnTheScreen();
  expect(screen.getByText("Advance")).toBeOnTheScreen();
});

test("unmarked days are flagged", async () => {
  await renderBooking({ unmarkedDays: 2 });

  expect(await screen.findByText("2 days not marked")).toBeOnTheScreen();
});

test("a cancelled booking offers no call and no way to end it", async () => {
  await renderBooking({ status: "cancelled", otherPartyPhone: null, actions: [] });

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Call|End work|Cancel booking/ })).toBeNull();
});

test("Listen reads the terms and the amount due", async () => {
  const { services } = await renderBooking({ amountDue: 160_000 }, buildWorker());

  fireEvent.press(await screen.findByRole("button", { name: "Listen" }));
  await advanceTime(1);

  expect(services.speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/Riverside Towers.*800 rupees a day\. 1,600 rupees are due/),
    "en",
  );
});

test("the calendar of a booking that has not started says when it starts", async () => {
  const startDate = addDays(getToday(), 2);
  await renderApp("/bookings/booking-1/attendance", {
    user: buildWorker(),
    routes: {
      "GET /bookings/booking-1": buildBooking({ status: "upcoming", startDate }),
      "GET /bookings/booking-1/attendance": { days: [] },
    },
  });

  expect(await screen.findByText(/Attendance starts on/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "This is wrong" })).toBeNull();
});

test("the builder opens the pay sheet from a booking with wages due", async () => {
  await renderBooking({ earnedAmount: 80_000, amountDue: 80_000 });

  fireEvent.press(await screen.findByRole("button", { name: "Pay wages" }));

  expect(await screen.findByText("Pay Meena Devi")).toBeOnTheScreen();
});
