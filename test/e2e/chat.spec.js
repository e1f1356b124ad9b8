import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  PHOTO_PATH,
  test,
  waitForCachedText,
} from "./support";
import { openLiveApp } from "./support/chat";
import { getButton } from "./support/locators";

const getText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function sendText(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await getButton(page, "Send").click();
}

async function createParties(backend) {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  return { seeker, worker, job: await backend.createJob(seeker) };
}

test("a message, a photo and their read ticks arrive live", async ({ backend, openApp }) => {
  const { seeker, worker, job } = await createParties(backend);
  const seekerPage = await openLiveApp(openApp, "/seeker/chat", { user: seeker });
  const workerPage = await openLiveApp(openApp, `/threads/open?jobId=${job.id}`, { user: worker });
  await expect(seekerPage.getByText("No chats yet")).toBeVisible();

  await getButton(workerPage, "I want this work").click();
  await expect(workerPage.getByRole("img", { name: "Sent" })).toBeVisible();
  await expect(seekerPage.getByRole("tab", { name: /Chat.*1/ })).toBeVisible();
  await seekerPage.getByRole("button", { name: /Meena Devi, 1 new.*I want this work/ }).click();
  await expect(workerPage.getByRole("img", { name: "Read" })).toBeVisible();

  await sendText(seekerPage, "कल सुबह आइए");
  await expect(getText(workerPage, "कल सुबह आइए")).toBeVisible();

  await getButton(workerPage, "Send a photo").click();
  const chooser = workerPage.waitForEvent("filechooser");
  await workerPage.getByRole("button", { name: "Gallery" }).click();
  await (await chooser).setFiles(PHOTO_PATH);
  await workerPage.getByRole("dialog").getByRole("button", { name: "Send" }).click();
  const photo = getButton(seekerPage, "Photo").locator("img");
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expectAccessible(seekerPage);

  await getButton(seekerPage, "Photo").click();
  await seekerPage.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await getButton(seekerPage, "More").click();
  await seekerPage.getByRole("button", { name: "Block" }).click();
  await seekerPage
    .getByRole("dialog", { name: "Block Meena Devi?" })
    .getByText("Block", { exact: true })
    .click();
  await expect(workerPage.getByText("You cannot send messages in this chat.")).toBeVisible();
});

test("a progress update and an availability change arrive live", async ({ backend, openApp }) => {
  const { seeker, worker, job } = await createParties(backend);
  await backend.createBooking(seeker, worker, job);
  const seekerPage = await openLiveApp(openApp, "/seeker/dashboard", { user: seeker });
  const workerPage = await openLiveApp(openApp, `/sites/${job.siteId}/progress`, { user: worker });
  await expect(workerPage.getByRole("button", { name: "Patil Builders" })).toBeVisible();
  await expect(getText(seekerPage, "Open jobs").first()).toBeVisible();

  await seeker.post(`/sites/${job.siteId}/progress-updates`, { note: "Slab is cast", pct: 40 });
  await worker.put("/me/availability", { available: false });

  await expect(getText(workerPage, "Slab is cast")).toBeVisible();
  await expect(getText(seekerPage, "Not available")).toBeVisible();
});

test("messages written offline survive a restart, and both sides catch up", async ({
  backend,
  openApp,
}) => {
  const { seeker, worker, job } = await createParties(backend);
  const thread = await worker.post("/threads", { jobId: job.id });
  const messagesRoute = `/threads/${thread.id}/messages`;
  await seeker.post(messagesRoute, { body: "Before" });
  const page = await openLiveApp(openApp, `/threads/${thread.id}`, { user: worker });
  await expect(getText(page, "Before")).toBeVisible();
  await waitForCachedText(page, '"pages":[{"items":[{');

  await goOffline(page);
  await expect(page.getByText(/No internet/)).toBeVisible();
  for (const text of ["A", "B", "C"]) await sendText(page, text);
  await expect(getText(page, "Waiting to send")).toHaveCount(3);
  await page.reload();
  await expect(getText(page, "Before")).toBeVisible();
  await expect(getText(page, "Waiting to send")).toHaveCount(3);
  await seeker.post(messagesRoute, { body: "Meanwhile" });
  await goOnline(page);

  await expect(getText(page, "Meanwhile")).toBeVisible();
  await expect(getText(page, "Waiting to send")).toHaveCount(0);
  const { items } = await seeker.get(messagesRoute);
  expect(items.map(({ body }) => body).reverse()).toEqual(["Before", "Meanwhile", "A", "B", "C"]);
});

test("a worker who turns alerts on is pushed a new job and opens it", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  const page = await openLiveApp(openApp, "/settings/notifications", { user: worker });
  await page.getByRole("button", { name: "Turn on" }).waitFor();
  await expectAccessible(page);
  const registered = page.waitForResponse(
    (response) => response.url().endsWith("/me/push-token") && response.status() === 204,
  );
  await page.getByRole("button", { name: "Turn on" }).click();
  await registered;

  const job = await backend.createJob(seeker);

  const [push] = (await backend.get(`/dev/pushes?phone=${worker.phone}`)).items;
  await page.evaluate((tapped) => window.sahulDev.push.emitOpen(tapped), push);
  await expect(page).toHaveURL(`/jobs/${job.id}`);

  await page.goto("/notifications");
  await expect(getText(page, "New")).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Mark all as read" }).click();
  await expect(getText(page, "New")).toHaveCount(0);
  await page.getByRole("button", { name: push.title }).click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
});
