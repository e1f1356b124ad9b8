import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import renderApp, { advanceTime } from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";
import { buildPayment } from "./fixtures";

function openPayment(user, fields, routes) {
  return renderApp("/payments/p1", {
    user,
    routes: { "GET /payments/p1": buildPayment(fields), ...routes },
  });
}

test.each([
  ["Payment failed", "Pay again", { method: "app", status: "failed", failureReason: "declined" }],
  ["Refunded", "Pay again", { method: "app", status: "refunded" }],
  ["Not received", "Pay again", { status: "failed", failureReason: "denied" }],
  ["Waiting for the bank", "Continue payment", { method: "app", actions: ["checkout"] }],
  ["Not confirmed yet", "Cancel this record", { actions: ["cancel"] }],
  ["Paid", "View receipt", { status: "paid" }],
])("the state %s offers %s", async (title, action, fields) => {
  await openPayment(buildSeeker(), fields);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: action })).toBeOnTheScreen();
});

test("an open checkout learns its outcome without the socket", async () => {
  const { api } = await openPayment(buildSeeker(), { method: "app", actions: ["checkout"] });
  await screen.findByText("Waiting for the bank");

  api.routes["GET /payments/p1"] = buildPayment({ method: "app", status: "paid" });
  await advanceTime(3000);

  expect(await screen.findByText("Paid to Meena Devi")).toBeOnTheScreen();
});

test("denying a record asks first and names its effect", async () => {
  const { api } = await openPayment(
    buildWorker(),
    { actions: ["confirm", "deny"] },
    { "POST /payments/p1/deny": {} },
  );

  fireEvent.press(await screen.findByRole("button", { name: "I did not get this" }));
  expect(await screen.findByText(/₹3,600 will not count as paid/)).toBeOnTheScreen();
  expect(api.getRequests("POST /payments/p1/deny")).toHaveLength(0);
  fireEvent.press(screen.getByRole("button", { name: "Confirm" }));

  await waitFor(() => expect(api.getRequests("POST /payments/p1/deny")).toHaveLength(1));
});
