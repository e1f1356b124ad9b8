import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { failWithTimeout, reply } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";

const RECORD = {
  siteName: "Riverside Towers",
  otherPartyName: "Patil Builders",
  amountDue: 40_000,
  paymentAmount: null,
};
const TICKET = {
  id: "t1",
  kind: "question",
  status: "open",
  subject: "Wages and payments",
  body: "When am I paid?",
  record: null,
  createdAt: "2027-03-01T04:00:00Z",
  updatedAt: "2027-03-01T04:00:00Z",
};
const TICKET_ROUTES = {
  "POST /tickets": TICKET,
  "GET /tickets/t1": TICKET,
  "GET /tickets/t1/messages": { items: [], nextCursor: null },
};

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

test("quick answers open with no network", async () => {
  await renderApp("/support", { user: buildWorker(), isOnline: false });

  await pressButton(/I have not been paid/);

  expect(screen.getByText(/we remind the builder every day/)).toBeOnTheScreen();
});

test("a builder gets a builder's questions", async () => {
  await renderApp("/support", { user: buildSeeker() });

  expect(await screen.findByText("Can I change attendance later?")).toBeOnTheScreen();
  expect(screen.queryByText("I have not been paid")).toBeNull();
});

test("a dispute can be sent without typing, and opens its conversation", async () => {
  const { api, getPathname } = await renderApp("/support/new?bookingId=b1&date=2027-03-01", {
    user: buildWorker(),
    routes: { ...TICKET_ROUTES, "GET /bookings/b1/disputed-record": RECORD },
  });
  expect(await screen.findByText("Mon, 1 Mar")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("radio", { name: /Work was done/ }));
  await pressButton("Send");

  await waitFor(() => expect(getPathname()).toBe("/support/t1"));
  expect(api.getRequests("POST /tickets")[0].body).toMatchObject({
    bookingId: "b1",
    date: "2027-03-01",
    body: "Work was done, but it is not counted",
  });
});

test("a refused question shows the message under its field and keeps the text", async () => {
  const message = "Use at most 4000 characters.";
  await renderApp("/support/new", {
    user: buildWorker(),
    routes: {
      "POST /tickets": () =>
        reply(422, { code: "invalid_input", message, fields: { body: message } }),
    },
  });

  fireEvent.changeText(await screen.findByLabelText("Tell us what happened"), "A long story");
  await pressButton("Send");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("A long story")).toBeOnTheScreen();
});

test("a reply that times out stays in the field and is resent under the same id", async () => {
  const createMessage = jest.fn().mockImplementationOnce(failWithTimeout).mockReturnValue({});
  const { api } = await renderApp("/support/t1", {
    user: buildWorker(),
    routes: { ...TICKET_ROUTES, "POST /tickets/t1/messages": createMessage },
  });
  fireEvent.changeText(await screen.findByLabelText("Message"), "Any news?");

  await pressButton("Send");
  await screen.findByText("Try again");
  expect(screen.getByDisplayValue("Any news?")).toBeOnTheScreen();
  await pressButton("Send");

  await waitFor(() => expect(screen.queryByDisplayValue("Any news?")).toBeNull());
  const [firstRequest, secondRequest] = api.getRequests("POST /tickets/t1/messages");
  expect(secondRequest.body).toEqual(firstRequest.body);
});
