import { expect, expectAccessible, test } from "./support";
import completeWork, { createSupervisor } from "./support/completedWork";

const findVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

function chooseStars(page, groupName, stars) {
  const group = page.getByRole("radiogroup", { name: groupName });
  return group.getByRole("radio", { name: `${stars} out of 5 stars` }).click();
}

function setBillingOutcome(page, outcome) {
  return page.evaluate((value) => localStorage.setItem("sahul.dev.billingOutcome", value), outcome);
}

test("a crew's rating becomes cashback, and the worker rates back once", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const meena = await backend.createWorker();
  const raju = await backend.createWorker({ name: "Raju Yadav" });
  const bookings = await completeWork(backend, seeker, [meena, raju], 5);
  for (const { id } of bookings) {
    const { providerRef } = await seeker.post("/payments", { bookingId: id });
    await backend.post(`/dev/payments/${providerRef}`, { outcome: "succeed" });
  }

  const seekerPage = await openApp("/ratings", { user: seeker });
  await chooseStars(seekerPage, "Same for everyone", 5);
  await chooseStars(seekerPage, "Rate Raju Yadav", 4);
  await expectAccessible(seekerPage);
  await seekerPage.getByRole("button", { name: "Send 2 ratings" }).click();
  await expect(seekerPage.getByText("No one left to rate")).toBeVisible();
  expect((await raju.get("/me/wallet")).balance).toBe(0);

  const page = await openApp("/worker/progress", { user: meena });
  await expect(page.getByText("95 more days to reach Supervisor")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Rate Patil Builders/ }).click();
  await chooseStars(page, "How was it working together?", 4);
  await page.getByLabel("Comment (optional)").fill("Paid on time");
  await page.getByRole("button", { name: "Send rating" }).click();
  await page.getByRole("button", { name: /Rewards wallet/ }).click();
  await expect(page.getByText("1% of ₹4,000 for five-star work at Riverside Towers")).toBeVisible();
  await expect(page.getByText("+₹40")).toBeVisible();

  const secondVisit = await openApp(`/bookings/${bookings[0].id}/rate`, { user: meena });
  await expect(findVisibleText(secondVisit, "Paid on time")).toBeVisible();
  await expect(secondVisit.getByRole("button", { name: "Send rating" })).toHaveCount(0);
});

test("100 rated days make a Supervisor, celebrated once", async ({ backend, openApp }) => {
  const worker = await createSupervisor(backend);

  const page = await openApp("/worker/progress", { user: worker });
  await expect(page.getByRole("heading", { name: "New level: Supervisor" })).toBeVisible();
  await page.getByRole("button", { name: "Done", exact: true }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share work record" }).click();
  expect((await download).suggestedFilename()).toBe("sahul-work-record.pdf");

  await page.reload();
  await expect(page.getByText("200 more days to reach Manager")).toBeVisible();
  await expect(page.getByRole("heading", { name: "New level: Supervisor" })).toHaveCount(0);
});

test("a worker buys Priority listing after cancelling once", async ({ backend, openApp }) => {
  const worker = await backend.createWorker();
  const page = await openApp("/store", { user: worker });

  await setBillingOutcome(page, "cancelled");
  await page.getByRole("button", { name: "Buy for ₹49" }).click();
  await expect(page.getByText("Purchase cancelled. You were not charged.")).toBeVisible();
  await page.getByRole("button", { name: "Buy for ₹49" }).click();
  await expect(page.getByRole("heading", { name: "Your boost is on" })).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByRole("button", { name: "Add 7 days for ₹49" })).toBeVisible();
  await expectAccessible(page);
  expect((await worker.get("/purchases")).items).toHaveLength(1);
});

test("a seeker features a job although the purchase is interrupted", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  const job = await backend.createJob(seeker);
  await backend.createJob(seeker);
  const page = await openApp(`/store?jobId=${job.id}`, { user: seeker });

  await setBillingOutcome(page, "interrupted");
  await page.getByRole("button", { name: "Buy for ₹199" }).click();

  await expect(page.getByRole("heading", { name: "Your boost is on" })).toBeVisible();
  const { items } = await worker.get("/jobs");
  expect(items.map(({ featured }) => featured)).toEqual([true, false]);
  expect(items[0].id).toBe(job.id);
});
