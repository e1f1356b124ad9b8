import { expect, expectAccessible, test } from "./support";

test("a worker cancels an upcoming booking, which reopens the slot, and leaves a running one", async ({
  backend,
  openApp,
}) => {
  await backend.setClock(`${backend.getDate(1)}T09:00+05:30`);
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  await backend.createBooking(seeker, worker, await backend.createJob(seeker));
  const laterJob = await backend.createJob(seeker, {
    siteId: (await backend.createSite(seeker, { name: "Baner Villa" })).id,
    slots: 1,
    startDate: backend.getDate(10),
    endDate: backend.getDate(12),
  });
  await backend.createBooking(seeker, worker, laterJob);
  expect((await seeker.get(`/jobs/${laterJob.id}`)).status).toBe("filled");
  const page = await openApp("/worker/my-work", { user: worker });

  async function endBooking(siteName, actionName) {
    await page.getByRole("button", { name: siteName }).click();
    await page.getByRole("button", { name: actionName }).click();
    await page.getByRole("dialog").getByRole("button", { name: actionName }).click();
    await expect(page.getByRole("button", { name: actionName })).toHaveCount(0);
    await expectAccessible(page);
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }

  await endBooking("Baner Villa", "Cancel booking");
  expect((await seeker.get(`/jobs/${laterJob.id}`)).status).toBe("open");
  await endBooking("Riverside Towers", "Leave this work");

  await expect(page.getByText("No work booked")).toBeVisible();
  await page.getByRole("tab", { name: "Past" }).click();
  await expect(page.getByRole("button", { name: /Baner Villa.*Cancelled/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Riverside Towers.*Completed/ })).toBeVisible();
  await expectAccessible(page);
});
