import { expect, expectAccessible, test } from "./support";
import { getButton, getVisibleText } from "./support/locators";

const KOTHRUD = { name: "Kothrud Heights", pinCode: "411038", lat: 18.5074, lng: 73.8077 };
const CHINCHWAD = { name: "Chinchwad Depot", pinCode: "411019", lat: 18.6298, lng: 73.7997 };

test("a seeker posts a one-day job in three taps, and a worker applies in two", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  await backend.createJob(seeker, { role: "foreman" });
  const worker = await backend.createWorker({ skill: "karigar" });
  await worker.put("/me/push-token", { token: "phone-1", platform: "android" });

  const seekerPage = await openApp("/seeker/dashboard", { user: seeker });
  await seekerPage.getByRole("button", { name: /^Post (a )?job$/ }).click();
  await seekerPage.getByRole("radio", { name: "Karigar" }).click();
  await expect(seekerPage.getByRole("textbox", { name: "Rate per day" })).toHaveValue("794");
  await expectAccessible(seekerPage);
  await getButton(seekerPage, "Post job").click();
  await expect(getVisibleText(seekerPage, "₹794 for 1 day")).toBeVisible();

  const { items: pushes } = await backend.get(`/dev/pushes?phone=${worker.phone}`);
  expect(pushes.map((push) => push.title)).toContain("New Karigar job near you");

  const workerPage = await openApp("/worker/home", { user: worker });
  const jobCard = workerPage.getByRole("button", { name: /Karigar \(Mistri\).*₹794/ });
  await expect(jobCard).toBeVisible();
  await expectAccessible(workerPage);
  await jobCard.click();
  await getButton(workerPage, "Apply").click();
  await expect(getButton(workerPage, "Withdraw")).toBeVisible();
  await expectAccessible(workerPage);
  await expect(getButton(seekerPage, "1 new applicant")).toBeVisible();
});

test("a worker searches by list and by map", async ({ backend, openApp }) => {
  const seeker = await backend.createSeeker();
  const nearSite = await backend.createSite(seeker, KOTHRUD);
  const farSite = await backend.createSite(seeker, CHINCHWAD);
  await backend.createJob(seeker, { siteId: nearSite.id });
  await backend.createJob(seeker, { siteId: farSite.id, role: "foreman", ratePerDay: 120_000 });
  const page = await openApp("/worker/search", { user: await backend.createWorker() });
  await expect(page.getByRole("button", { name: /Kothrud Heights/ })).toBeVisible();

  await getButton(page, "Filters").click();
  await page.getByRole("radio", { name: "Foreman" }).click();
  await getButton(page, "Show jobs").click();
  await expect(getVisibleText(page, "No jobs nearby — widen radius")).toBeVisible();

  await getButton(page, "Search within 25 km").click();
  await expect(page.getByRole("button", { name: /Chinchwad Depot/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Kothrud Heights/ })).toBeHidden();

  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: /^Foreman · Chinchwad Depot/ }).click();
  await page.getByRole("button", { name: /Chinchwad Depot.*2 slots left/ }).click();
  await expect(getVisibleText(page, "₹6,000 for 5 days")).toBeVisible();

  await page.goBack();
  await page.reload();
  await expect(getButton(page, "25 km")).toBeVisible();
});

test("an invited worker is hired, and cancelling reopens the slot", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const job = await backend.createJob(seeker, {
    slots: 1,
    startDate: backend.getDate(5),
    endDate: backend.getDate(6),
  });
  const worker = await backend.createWorker();

  const seekerPage = await openApp(`/jobs/${job.id}`, { user: seeker });
  await getButton(seekerPage, "Find workers").click();
  await seekerPage.getByRole("button", { name: /Meena Devi/ }).click();
  await getButton(seekerPage, "Invite to a job").click();
  await getButton(seekerPage, "Send invitation").click();
  await expect(getVisibleText(seekerPage, "Invitation sent")).toBeVisible();

  const workerPage = await openApp("/notifications", { user: worker });
  await workerPage.getByRole("button", { name: /invited you to a job/ }).click();
  await expect(getVisibleText(workerPage, "The builder has invited you")).toBeVisible();
  await getButton(workerPage, "Pre-book").click();
  await expect(getButton(workerPage, "Withdraw")).toBeVisible();

  const applicantsPage = await openApp(`/jobs/${job.id}/applicants`, { user: seeker });
  await expect(getButton(applicantsPage, "Accept")).toBeVisible();
  await expectAccessible(applicantsPage);
  await getButton(applicantsPage, "Accept").click();
  await expect(getVisibleText(applicantsPage, "Meena Devi is hired")).toBeVisible();
  await getButton(applicantsPage, "Done").click();
  await expect(getVisibleText(applicantsPage, "a day · Filled")).toBeVisible();

  await getButton(workerPage, "See booking").click();
  await getButton(workerPage, "Cancel booking").click();
  await getButton(workerPage.getByRole("dialog"), "Cancel booking").click();
  await expect(getVisibleText(applicantsPage, "a day · 1 slot left")).toBeVisible();
});

test("a homeowner adds a site inside the job form, then lowers the rate", async ({
  backend,
  openApp,
}) => {
  const homeowner = await backend.createSeeker({ name: "Anita Deshmukh", orgName: null });
  const page = await openApp("/jobs/new", { user: homeowner });
  await page.getByRole("button", { name: /^Site/ }).click();
  await page.getByRole("textbox", { name: "Site name" }).fill("Deshmukh House");
  await page.getByRole("textbox", { name: "Address" }).fill("4 Temple Lane");
  await page.getByRole("textbox", { name: "PIN code" }).fill("411001");
  await getButton(page, "Save site").click();
  await expect(getButton(page, "Site: Deshmukh House")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Rate per day" })).toHaveValue("565");
  await getButton(page, "Post job").click();
  await expect(getVisibleText(page, "₹565 for 1 day")).toBeVisible();

  const [job] = (await homeowner.get("/me/jobs")).items;
  const worker = await backend.createWorker();
  await worker.post(`/jobs/${job.id}/applications`);
  await getButton(page, "Edit job").click();
  await page.getByRole("textbox", { name: "Rate per day" }).fill("500");
  await expect(getVisibleText(page, "Below the fair wage")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "1 worker applied on the old terms")).toBeVisible();
  await getButton(page.getByRole("dialog"), "Save").click();

  await expect(getVisibleText(page, "₹500 for 1 day")).toBeVisible();
  expect((await worker.get("/applications")).items[0].status).toBe("withdrawn");
});
