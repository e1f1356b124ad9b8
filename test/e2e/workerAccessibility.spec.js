import { expect, expectAccessible, test } from "./support";
import completeWork from "./support/completedWork";
import { getVisibleText } from "./support/locators";

test("the worker's chat list, history, wallet, profile, rating and search meet WCAG AA", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  const [booking] = await completeWork(backend, seeker, [worker], 1);
  const job = await backend.createJob(seeker);
  const thread = await worker.post("/threads", { jobId: job.id });
  await seeker.post(`/threads/${thread.id}/messages`, { body: "Come at 8" });

  const loadedTextByRoute = {
    "/worker/chat": "Come at 8",
    "/worker/work-history": "Riverside Towers",
    "/wallet": "No rewards yet",
    "/profile": "Pune, Maharashtra",
    [`/bookings/${booking.id}/rate`]: "How was it working together?",
    "/worker/search": "Riverside Towers",
  };
  const page = await openApp("/", { user: worker });
  for (const [route, loadedText] of Object.entries(loadedTextByRoute)) {
    await test.step(route, async () => {
      await page.goto(route);
      await expect(getVisibleText(page, loadedText)).toBeVisible();
      await expectAccessible(page);
    });
  }

  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByRole("button", { name: /^Helper · Riverside Towers/ })).toBeVisible();
  await expectAccessible(page);
});
