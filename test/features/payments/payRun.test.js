import { fireEvent, screen } from "@testing-library/react-native";

import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";
import { buildWages } from "./fixtures";

test("an unticked worker is left out of the run", async () => {
  const items = [buildWages(), buildWages({ bookingId: "b2", workerName: "Lata More" })];
  const { api } = await renderApp("/payments/run?siteId=s1", {
    user: buildSeeker(),
    routes: {
      "GET /sites/s1/pay-run": { items, totalCount: 2 },
      "POST /pay-runs": { id: "r1", paymentCount: 1, totalAmount: 360_000 },
    },
  });

  fireEvent.press(await screen.findByRole("checkbox", { name: /Meena Devi/ }));
  fireEvent.press(screen.getByRole("button", { name: "Record as paid" }));
  fireEvent.press(await screen.findByRole("button", { name: "Confirm" }));

  expect(await screen.findByText("₹3,600 recorded")).toBeOnTheScreen();
  expect(api.getRequests("POST /pay-runs")[0].body.items).toEqual([
    { bookingId: "b2", amount: 360_000 },
  ]);
});
