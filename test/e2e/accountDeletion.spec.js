import fs from "node:fs/promises";

import { expect, expectAccessible, test } from "./support";
import { createHalfDayBooking } from "./support/console";

test("a worker downloads her data, deletes her account and shows as Former user", async ({
  backend,
  openApp,
}) => {
  const { seeker, worker, booking } = await createHalfDayBooking(backend);
  const page = await openApp("/settings", { user: worker });
  await expect(page.getByText("Lata Gaikwad")).toBeVisible();
  await expectAccessible(page);

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download my data" }).click();
  const data = JSON.parse(await fs.readFile(await (await downloadEvent).path(), "utf8"));
  expect(data.account[0].phone).toBe(worker.phone);

  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByText("You are still owed ₹400")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByLabel("Mobile number")).toBeVisible();
  await expect(worker.get("/me")).rejects.toThrow("401");
  const seekerPage = await openApp(`/bookings/${booking.id}`, { user: seeker });
  await expect(seekerPage.getByText("Former user").first()).toBeVisible();
});
