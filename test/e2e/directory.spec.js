import { expect, expectAccessible, test } from "./support";
import { openLiveApp } from "./support/chat";

const getButton = (scope, name) => scope.getByRole("button", { name });

async function listNotificationLinks(user) {
  return (await user.get("/notifications")).items.map(({ link }) => link);
}

test("a builder widens the search, finds a karigar and invites them", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const job = await backend.createJob(seeker, { role: "karigar" });
  const fields = { pinCode: "411057" };
  await backend.createWorker(fields);
  const karigar = await backend.createWorker({ ...fields, name: "Imran Ansari", skill: "karigar" });
  const page = await openApp("/seeker/dashboard", { user: seeker });

  await getButton(page, "Find workers").click();
  await getButton(page, "Look within 25 km").click();
  await page.getByRole("radio", { name: "Karigar" }).click();
  await expect(getButton(page, /Imran Ansari|Meena Devi/)).toContainText([
    "Imran Ansari",
    "Meena Devi",
  ]);
  await expect(page.getByRole("heading", { name: "Other skills" })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Imran Ansari").click();
  await expect(getButton(page, "Invite to a job")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Invite to a job").click();
  await getButton(page.getByRole("dialog"), /^Send/).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await listNotificationLinks(karigar)).toContain(`/jobs/${job.id}`);
});

test("a builder sees a past worker become available and rehires them in one tap", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  await backend.createBooking(seeker, worker, await backend.createJob(seeker));
  await worker.put("/me/availability", { available: false });
  await backend.setClock(`${backend.getDate(6)}T10:00+05:30`);
  const job = await backend.createJob(seeker);
  const page = await openLiveApp(openApp, "/seeker/dashboard", { user: seeker });
  await expect(getButton(page, /Meena Devi.*Not available/)).toBeVisible();

  await worker.put("/me/availability", { available: true });
  await expect(getButton(page, /Meena Devi.*Available/)).toBeVisible();

  await getButton(page, "Find workers").click();
  await page.getByRole("tab", { name: "Worked for you" }).click();
  await getButton(page, "Invite for").click();
  await expect(getButton(page, "Invited")).toBeDisabled();
  expect(await listNotificationLinks(worker)).toContain(`/jobs/${job.id}`);
});
