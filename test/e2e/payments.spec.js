import fs from "node:fs/promises";

import { expect, expectAccessible, test } from "./support";
import { createWorkedBookings } from "./support/wages";

const RECEIPT_NUMBER = /RCPT-\d{8}-00001/;

const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const getButton = (scope, name) => scope.getByRole("button", { name });

/** Meena Devi has worked four and a half days at ₹800. */
async function setUpDueWages(backend) {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  const job = await backend.createJob(seeker);
  const [booking] = await createWorkedBookings(backend, seeker, [{ worker, job }]);
  return { seeker, worker, booking };
}

async function payAtCheckout(page, outcome) {
  const popupPromise = page.waitForEvent("popup");
  await getButton(page.getByRole("dialog"), "Pay ₹3,600").click();
  const checkoutPage = await popupPromise;
  await checkoutPage.getByRole("button", { name: outcome, exact: true }).click();
  await checkoutPage.getByRole("status").waitFor();
  await checkoutPage.close();
}

async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await fs.readFile(await download.path()) };
}

test("a failed payment stays due, and the next one gives both sides a receipt", async ({
  backend,
  openApp,
}) => {
  const { seeker, worker } = await setUpDueWages(backend);
  const page = await openApp("/seeker/payments", { user: seeker });

  await getButton(page, "Meena Devi").click();
  await expect(findText(page, "4 full days × ₹800")).toBeVisible();
  await expectAccessible(page);
  await payAtCheckout(page, "Fail");
  await expect(findText(page, "Payment failed")).toBeVisible();

  await getButton(page, "Pay again").click();
  await payAtCheckout(page, "Succeed");
  await getButton(page.getByRole("dialog"), "View receipt").click();
  await expect(findText(page, "Proof of payment")).toBeVisible();
  const pdf = await downloadFile(page, "Share PDF");
  expect(pdf.name).toMatch(RECEIPT_NUMBER);
  expect(pdf.content.subarray(0, 5).toString()).toBe("%PDF-");

  const workerPage = await openApp("/earnings", { user: worker });
  await workerPage.getByRole("tab", { name: "History" }).click();
  await getButton(workerPage, /Patil Builders.*Paid/).click();
  await expect(findText(workerPage, RECEIPT_NUMBER)).toBeVisible();
  await expectAccessible(workerPage);
});

test("a part payment in cash counts once the worker confirms it", async ({ backend, openApp }) => {
  const { seeker, worker, booking } = await setUpDueWages(backend);
  const page = await openApp(`/bookings/${booking.id}/ledger`, { user: seeker });

  await getButton(page, "Pay ₹3,600").click();
  await page.getByText("Change amount").click();
  await page.getByLabel("Amount to pay").fill("१,०००");
  await page.getByRole("radio", { name: "Cash" }).click();
  await getButton(page, "I gave ₹1,000 in cash").click();
  await expect(findText(page, "Not confirmed yet")).toBeVisible();

  const workerPage = await openApp("/worker/home", { user: worker });
  await expect(findText(workerPage, "Did you get ₹1,000 from Patil Builders?")).toBeVisible();
  await expectAccessible(workerPage);
  await getButton(workerPage, "Yes, I got it").click();
  await getButton(workerPage.getByRole("dialog"), "Yes, I got it").click();
  await expect(findText(workerPage, RECEIPT_NUMBER)).toBeVisible();

  await expect(findText(page, "Due ₹2,600")).toBeVisible();
  await expectAccessible(page);
});

test("a week's wages for a site take five taps from the dashboard", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const site = await backend.createSite(seeker, { name: "Kothrud Heights" });
  const job = await backend.createJob(seeker, {
    siteId: site.id,
    slots: 3,
    endDate: backend.getDate(6),
  });
  const hires = [{ worker: await backend.createWorker(), job: await backend.createJob(seeker) }];
  for (const name of ["Imran Ansari", "Lata More", "Suresh Yadav"]) {
    hires.push({
      worker: await backend.createWorker({ name }),
      job,
      marks: Array(6).fill("present"),
    });
  }
  await createWorkedBookings(backend, seeker, hires);
  const page = await openApp("/seeker/dashboard", { user: seeker });

  await page.getByRole("button", { name: "Pay", exact: true }).click();
  await expect(getButton(page, "Lata More")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Pay everyone").click();
  await getButton(page, "Kothrud Heights").click();
  await expect(getButton(page, "Record as paid")).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, "Record as paid").click();
  await getButton(page.getByRole("dialog"), "Confirm").click();

  await expect(findText(page, "₹14,400 recorded")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(page.getByRole("tab", { name: "Pending 3" })).toBeVisible();

  await page.getByRole("tab", { name: "History" }).click();
  await getButton(page, "Reports").click();
  await expect(getButton(page, "Wage register: Share Excel file")).toBeVisible();
  await expectAccessible(page);
  const workbook = await downloadFile(page, "Wage register: Share Excel file");
  expect(workbook.name).toMatch(/^wage-register-.*\.xlsx$/);
  expect(workbook.content.subarray(0, 2).toString()).toBe("PK");
});
