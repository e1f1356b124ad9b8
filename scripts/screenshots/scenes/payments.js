import { expect } from "@playwright/test";

import { createWorkedBookings } from "../../../test/e2e/support/wages";
import resetSheetScroll from "../resetSheetScroll";
import stallRequests from "../stallRequests";

export const isSeeded = false;

const STATES = ["loading", "error", "offline"];
const OTHER_NAMES = ["Imran Ansari", "Venkata Satyanarayana Lakshmi Narasimham", "Lata More"];
const WEEK = Array(6).fill("present");

export async function setUp({ backend }) {
  const seeker = await backend.createSeeker({ name: "Anil Patil" });
  const site = await backend.createSite(seeker, { name: "Kothrud Heights" });
  const shortJob = await backend.createJob(seeker);
  const job = await backend.createJob(seeker, {
    siteId: site.id,
    slots: 10,
    ratePerDay: 95_000,
    endDate: backend.getDate(30),
  });
  const worker = await backend.createWorker({ name: "Suresh Yadav" });
  const hires = [{ worker, job, marks: WEEK }];
  for (const name of OTHER_NAMES) hires.push({ worker: await backend.createWorker({ name }), job });
  hires.push({ worker: await backend.createWorker({ upiId: "meena.devi@okbank" }), job: shortJob });
  const [booking, ...others] = await createWorkedBookings(backend, seeker, hires);
  await backend.setClock(`${backend.getDate(6)}T10:00+05:30`);

  async function createCheckout({ id: bookingId }, ...outcomes) {
    const payment = await seeker.post("/payments", { bookingId });
    for (const outcome of outcomes) {
      await backend.post(`/dev/payments/${payment.providerRef}`, { outcome });
    }
    return payment;
  }
  const recordCash = (amount) =>
    seeker.post("/payments", { bookingId: booking.id, method: "cash", amount });

  const paid = await recordCash(200_000);
  await worker.post(`/payments/${paid.id}/confirm`);
  return {
    seeker,
    worker,
    site,
    booking,
    paid,
    record: await recordCash(100_000),
    checkout: await createCheckout(others[0]),
    failed: await createCheckout(others[1], "fail"),
    refunded: await createCheckout(others[2], "succeed", "refund"),
    emptySeeker: await backend.createSeeker(),
  };
}

const getSeeker = ({ data }) => data.seeker;
const getWorker = ({ data }) => data.worker;

async function openPaySheet({ page }) {
  await page.getByRole("button", { name: "Meena Devi" }).click();
  await expect(page.getByRole("dialog").getByRole("button", { name: "₹3,600" })).toBeInViewport({
    ratio: 1,
  });
}

export default [
  { name: "due", login: getSeeker, route: "/seeker/payments", states: STATES },
  { name: "empty", login: ({ data }) => data.emptySeeker, route: "/seeker/payments" },
  { name: "pay-sheet", login: getSeeker, route: "/seeker/payments", steps: openPaySheet },
  {
    name: "pay-advance",
    login: getSeeker,
    route: "/seeker/payments",
    async steps({ page, t }) {
      await openPaySheet({ page });
      await page.getByText(t("payments.sheet.changeAmount"), { exact: true }).click();
      await page.getByLabel(t("payments.sheet.amount")).fill("4000");
      await resetSheetScroll(page);
    },
  },
  {
    name: "pay-upi",
    login: getSeeker,
    route: "/seeker/payments",
    async steps({ page, t }) {
      await openPaySheet({ page });
      await page.getByRole("radio", { name: t("payments.sheet.method.upi") }).click();
      await page.getByRole("button", { name: t("common.continue") }).click();
      await resetSheetScroll(page);
    },
  },
  {
    name: "pay-amount-error",
    login: getSeeker,
    route: "/seeker/payments",
    async steps({ page, t }) {
      await openPaySheet({ page });
      await page.getByText(t("payments.sheet.changeAmount"), { exact: true }).click();
      await page.getByLabel(t("payments.sheet.amount")).fill("90000");
      await page.getByRole("button", { name: "₹90,000" }).click();
      await resetSheetScroll(page);
    },
  },
  {
    name: "pay-submitting",
    login: getSeeker,
    route: "/seeker/payments",
    async steps({ page }) {
      await openPaySheet({ page });
      await stallRequests(page);
      await page.getByRole("dialog").getByRole("button", { name: "₹3,600" }).click();
      await resetSheetScroll(page);
    },
  },
  { name: "pending", login: getSeeker, route: "/seeker/payments?tab=pending" },
  { name: "paid", login: getSeeker, route: "/seeker/payments?tab=settled" },
  ...["checkout", "failed", "refunded", "record"].map((name) => ({
    name,
    login: getSeeker,
    route: ({ data }) => `/payments/${data[name].id}`,
  })),
  {
    name: "confirm",
    login: getWorker,
    route: ({ data }) => `/payments/${data.record.id}`,
    states: STATES,
  },
  { name: "earnings", login: getWorker, route: "/earnings", states: STATES },
  { name: "earnings-empty", login: ({ backend }) => backend.createWorker(), route: "/earnings" },
  {
    name: "ledger",
    login: getSeeker,
    route: ({ data }) => `/bookings/${data.booking.id}/ledger`,
    states: STATES,
  },
  {
    name: "receipt",
    login: getWorker,
    route: ({ data }) => `/receipts/${data.paid.id}`,
    states: STATES,
  },
  {
    name: "public-receipt",
    login: getWorker,
    route: "/earnings",
    async steps({ page, data }) {
      const receipt = await data.worker.get(`/payments/${data.paid.id}/receipt`);
      await page.goto(receipt.verificationUrl);
    },
  },
  { name: "run-sites", login: getSeeker, route: "/payments/run", states: STATES },
  {
    name: "run",
    login: getSeeker,
    route: ({ data }) => `/payments/run?siteId=${data.site.id}`,
    states: STATES,
  },
  { name: "reports", login: getSeeker, route: "/reports", states: STATES },
];
