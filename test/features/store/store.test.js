import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { BILLING_OUTCOME_KEY, createFakeBilling } from "../../fakes/billing";
import { createFakeServices } from "../../fakes/services";
import { reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";

const worker = buildWorker();
const PURCHASE = { id: "p1", status: "paid", expiresAt: "2027-03-08T03:30:00Z" };
const STORE = {
  product: "priority_listing",
  isOnSale: true,
  durationDays: 7,
  runningBoosts: [],
  pendingPurchaseIds: [],
};

function renderStore({
  url = "/store",
  user = worker,
  billing = createFakeBilling(),
  routes,
} = {}) {
  return renderApp(url, {
    user,
    services: createFakeServices({ billing }),
    routes: {
      "GET /store": STORE,
      "GET /purchases": { items: [], nextCursor: null },
      "POST /purchases": PURCHASE,
      ...routes,
    },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(10);
}

test("without billing, boosts are not on sale", async () => {
  await renderStore({ billing: null });

  expect(await screen.findByText("Boosts are not on sale yet.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Buy/ })).toBeNull();
});

test.each([
  ["cancelled", "Purchase cancelled. You were not charged."],
  ["failed", "The purchase did not go through. Please try again."],
])("a %s purchase says so and sends no receipt", async (outcome, expected) => {
  const { api } = await renderStore();
  await AsyncStorage.setItem(BILLING_OUTCOME_KEY, outcome);

  await pressButton("Buy for ₹49");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(api.getRequests("POST /purchases")).toHaveLength(0);
});

test("an interrupted purchase is recovered at once", async () => {
  const { services } = await renderStore();
  await AsyncStorage.setItem(BILLING_OUTCOME_KEY, "interrupted");

  await pressButton("Buy for ₹49");

  expect(await screen.findByText("Your boost is on")).toBeOnTheScreen();
  expect(await services.billing.getUnfinishedPurchases(worker.id)).toEqual([]);
});

test("after a server failure the same receipt is sent again, with no second charge", async () => {
  const { api } = await renderStore({ routes: { "POST /purchases": reply(503, {}) } });
  await pressButton("Buy for ₹49");
  api.routes["POST /purchases"] = PURCHASE;

  await pressButton("Start my boost");

  const [first, second] = api.getRequests("POST /purchases");
  expect(second.body.receipt).toBe(first.body.receipt);
  expect(await screen.findByText("Your boost is on")).toBeOnTheScreen();
});

test("a receipt that the server rejects does not block the store", async () => {
  const refusal = reply(422, { code: "receipt_invalid", message: "Not confirmed." });
  await renderStore({ routes: { "POST /purchases": refusal } });

  await pressButton("Buy for ₹49");

  expect(await screen.findByText("Not confirmed.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Buy for ₹49" })).toBeEnabled();
});

test("a purchase paid before a restart is recorded without opening the store", async () => {
  const billing = createFakeBilling();
  const { receipt } = await billing.purchase({ product: "priority_listing", userId: worker.id });

  const { api } = await renderStore({ url: "/worker/home", billing });

  expect(await screen.findByText("Your purchase went through.")).toBeOnTheScreen();
  expect(api.getRequests("POST /purchases").map(({ body }) => body.receipt)).toEqual([receipt]);
});

test("nothing is charged offline", async () => {
  const { services, setOnline } = await renderStore();
  await screen.findByRole("button", { name: "Buy for ₹49" });
  await setOnline(false);

  await pressButton("Buy for ₹49");

  expect(await screen.findByText("You need internet for this.")).toBeOnTheScreen();
  expect(await services.billing.getUnfinishedPurchases(worker.id)).toEqual([]);
});

test("a paid boost whose job closed goes to the linked job, even on a later page", async () => {
  const dates = { startDate: "2027-03-01", endDate: "2027-03-05" };
  const buildPage = (id, nextCursor) => ({
    items: [{ id, role: "helper", siteName: `Site ${id}`, ...dates }],
    nextCursor,
  });
  const { api } = await renderStore({
    url: "/store?jobId=j2",
    user: buildSeeker(),
    routes: {
      "GET /store": { ...STORE, product: "featured_job", pendingPurchaseIds: ["p1"] },
      "GET /me/jobs": ({ params }) => (params.cursor ? buildPage("j2") : buildPage("j1", "2")),
      "PUT /purchases/p1/target": PURCHASE,
    },
  });
  await screen.findByText("Helper · Site j2");

  await pressButton("Use my paid boost");

  expect(api.getRequests("PUT /purchases/p1/target")[0].body).toEqual({ targetId: "j2" });
});
