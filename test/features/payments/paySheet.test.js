import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { failWithTimeout } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";
import { buildPage, buildPayment, buildWages } from "./fixtures";

// The form validates asynchronously, so its updates land after the event.
async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

const pressButton = (name) => pressControl("button", name);
const chooseMethod = (name) => pressControl("radio", name);

async function openPaySheet({ wages = buildWages(), createPayment = buildPayment() } = {}) {
  const app = await renderApp("/seeker/payments", {
    user: buildSeeker(),
    routes: {
      "GET /wages/due": buildPage(wages),
      "GET /bookings/b1/wages": wages,
      "POST /payments": createPayment,
    },
  });
  await pressButton(/Meena Devi/);
  await screen.findByText("Due now");
  return {
    ...app,
    getPaymentBodies: () => app.api.getRequests("POST /payments").map(({ body }) => body),
  };
}

async function typeAmount(text) {
  fireEvent.press(screen.getByText("Change amount"));
  const input = await screen.findByLabelText("Amount to pay");
  await act(async () => fireEvent.changeText(input, text));
}

test("half a day at an odd rate shows its paise", async () => {
  await openPaySheet({ wages: buildWages({ halfDayRate: 37_750, payableAmount: 37_750 }) });

  expect(screen.getByText("1 half day × ₹377.50")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay ₹377.50" })).toBeOnTheScreen();
});

test("paying in the app opens the checkout over the payment's screen", async () => {
  const createPayment = buildPayment({ method: "app", checkoutUrl: "https://pay.example/1" });
  const { services, getPathname } = await openPaySheet({ createPayment });

  await pressButton("Pay ₹3,600");

  await waitFor(() => expect(getPathname()).toBe("/payments/p1"));
  expect(services.checkout.openCheckout).toHaveBeenCalledWith("https://pay.example/1");
});

test("a retry after a timeout repeats the record's id", async () => {
  const { getPaymentBodies } = await openPaySheet({ createPayment: failWithTimeout });
  await chooseMethod(/Cash/);

  await pressButton("I gave ₹3,600 in cash");
  await pressButton("Try again");

  await waitFor(() => expect(getPaymentBodies()).toHaveLength(2));
  expect(getPaymentBodies()[0].id).toEqual(expect.any(String));
  expect(getPaymentBodies()[1]).toEqual(getPaymentBodies()[0]);
});

test("an amount above what is due is named and sent as an advance", async () => {
  const { getPaymentBodies } = await openPaySheet();
  await typeAmount("4,100");
  expect(await screen.findByText(/₹500 is an advance/)).toBeOnTheScreen();

  await pressButton("Pay ₹4,100");

  await waitFor(() =>
    expect(getPaymentBodies()).toMatchObject([{ amount: 410_000, allowAdvance: true }]),
  );
});

test("an amount above the booking's value is stopped before the UPI details", async () => {
  await openPaySheet();
  await typeAmount("8001");
  await chooseMethod(/UPI/);

  await pressButton("Continue");

  expect(await screen.findByText("Enter an amount up to ₹8,000.")).toBeOnTheScreen();
  expect(screen.queryByText("meena@okbank")).toBeNull();
});

test("UPI is recorded only after the seeker has seen the ID and sent the money", async () => {
  const { services, getPaymentBodies } = await openPaySheet();
  await chooseMethod(/UPI/);
  await pressButton("Continue");
  await pressButton("Copy");
  expect(services.clipboard.copyText).toHaveBeenCalledWith("meena@okbank");
  expect(getPaymentBodies()).toEqual([]);

  await pressButton("I have sent it");

  await waitFor(() =>
    expect(getPaymentBodies()).toMatchObject([{ method: "upi", amount: 360_000 }]),
  );
});

test("paying is blocked offline, with the reason", async () => {
  const { setOnline } = await openPaySheet();

  await setOnline(false);

  expect(screen.getByText("You need internet for this.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay ₹3,600" })).toBeDisabled();
});
