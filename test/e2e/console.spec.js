import { expect, expectAccessible, test } from "./support";
import { createHalfDayBooking, openConsole } from "./support/console";

test.use({ isSeeded: true });

test("a dispute goes from the app to the console and back as a corrected amount due", async ({
  backend,
  openApp,
}) => {
  const { worker, booking } = await createHalfDayBooking(backend);
  const app = await openApp(`/bookings/${booking.id}/attendance`, { user: worker });
  const amountDue = app.getByRole("button", { name: /Wages due now/ });

  await app.getByRole("button", { name: "This is wrong" }).click();
  await app.getByRole("radio", { name: "Work was done, but it is not counted" }).click();
  await expectAccessible(app);
  await app.getByRole("button", { name: "Send" }).click();
  await expect(app.getByText("Waiting for reply")).toBeVisible();
  await expect(amountDue).toContainText("₹400");
  await expectAccessible(app);

  const page = await openConsole({ backend, openApp }, "/disputes");
  await page
    .getByRole("row", { name: /Lata Gaikwad/ })
    .getByRole("link")
    .click();
  await expect(page.getByText("Work was done, but it is not counted")).toBeVisible();
  await expectAccessible(page);

  // The reply is begun first, and must survive the correction.
  await page.getByLabel("Reply").fill("We corrected it to a full day.");
  const attendance = page.getByRole("region", { name: "Attendance" });
  await attendance.getByLabel("Reason").fill("The foreman confirms a full day");
  await attendance.getByLabel("Correct mark").selectOption("Half day");
  await attendance.getByRole("button", { name: "Correct attendance" }).click();
  await expect(attendance.getByRole("alert")).toHaveText("That day is already marked Half day.");
  await attendance.getByLabel("Correct mark").selectOption("Present");
  await attendance.getByRole("button", { name: "Correct attendance" }).click();
  await expect(page.getByRole("cell", { name: /Half day → Present.*foreman/ })).toBeVisible();

  await page.getByRole("button", { name: "Send reply" }).click();

  await expect(app.getByText("We corrected it to a full day.")).toBeVisible();
  await expect(amountDue).toContainText("₹800");
  await app.getByRole("button", { name: "My problem is solved" }).click();
  await expect(app.getByText("This request is closed.")).toBeVisible();
});

test("an agent decides ID checks with the keyboard", async ({ backend, openApp }) => {
  const blurredWorker = await backend.createWorker({ name: "Imran Shaikh", isVerified: false });
  const validWorker = await backend.createWorker({ name: "Lata Gaikwad", isVerified: false });
  const getProfile = async (worker) => (await worker.get("/me")).workerProfile;

  const page = await openConsole({ backend, openApp }, `/verifications/${blurredWorker.id}`);
  const photo = page.getByRole("img", { name: "ID photo of Imran Shaikh" });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expectAccessible(page);
  await page.keyboard.press("1");
  await expect(page.getByRole("status")).toHaveText("ID rejected");

  await page.getByRole("navigation").getByRole("link", { name: "ID checks" }).click();
  await page.getByRole("link", { name: "Lata Gaikwad" }).click();
  await page.waitForURL(`**/verifications/${validWorker.id}`);
  await page.keyboard.press("a");
  await expect(page.getByRole("status")).toHaveText("ID approved");

  expect((await getProfile(blurredWorker)).rejectionReason).toBe("unreadable");
  expect((await getProfile(validWorker)).verification).toBe("verified");
});
