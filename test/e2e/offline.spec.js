import { expect, goOffline, goOnline, test, waitForCachedText } from "./support";

test("a cold start with no network shows cached content, blocks writes and recovers", async ({
  backend,
  openApp,
}) => {
  const worker = await backend.createWorker();
  const page = await openApp("/profile", { user: worker });
  await waitForCachedText(page, "Maharashtra");

  await goOffline(page);
  await page.reload();
  await expect(page.getByText("No internet")).toBeVisible();
  await expect(page.getByText(/Pune.*Maharashtra/)).toBeVisible();
  await page.getByLabel("Your rate per day").fill("900");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("You need internet for this.")).toBeVisible();

  await goOnline(page);
  await expect(page.getByText("No internet")).toBeHidden();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page).toHaveURL("/worker/home");
  expect((await worker.get("/me")).workerProfile.dailyRate).toBe(90_000);
});

test("a signal with no route to the server counts as offline until the server answers", async ({
  backend,
  openApp,
}) => {
  const page = await openApp("/profile", {
    user: await backend.createSeeker(),
    beforeLoad: (newPage) => newPage.route(`${backend.url}/**`, (route) => route.abort()),
  });
  await expect(page.getByText("No internet")).toBeVisible();

  await page.unroute(`${backend.url}/**`);

  await expect(page.getByText("No internet")).toBeHidden();
  await expect(page.getByText(/Pune.*Maharashtra/)).toBeVisible();
});
