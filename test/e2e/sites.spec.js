import { expect, expectAccessible, SITE_POSITION, test } from "./support";

const getButton = (scope, name) => scope.getByRole("button", { name });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

test("a first-time builder creates a site and confirms its position by GPS", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const page = await openApp("/seeker/dashboard", {
    user: seeker,
    permissions: ["geolocation"],
    geolocation: { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng, accuracy: 20 },
  });

  await getButton(page, "Add your site").click();
  await page.getByLabel("Site name").fill("Riverside Towers");
  await expectAccessible(page);
  await getButton(page, "Save site").click();
  await expect(page.getByText("Please fill this in.")).toBeVisible();
  await page.getByLabel("Address").fill("12 Station Road");
  await getButton(page, "Save site").click();
  await expect(page.getByRole("heading", { name: "Riverside Towers" })).toBeVisible();

  await getButton(page, "Set location").click();
  await getButton(page, "I am at the site").click();
  await expect(page.getByText("Location set.")).toBeVisible();
  await getButton(page, "Save site").click();
  await expect(getButton(page, "Post progress")).toBeVisible();
  await expect(getVisibleText(page, "Workers cannot check in")).toBeHidden();
  await expectAccessible(page);
  expect((await seeker.get("/sites")).items).toMatchObject([
    { ...SITE_POSITION, isPositionConfirmed: true },
  ]);

  await getButton(page, "Back").click();
  await expect(getButton(page, "Riverside Towers")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Riverside Towers").click();
  await getButton(page, "On site today").click();
  await expect(page.getByRole("heading", { name: "Attendance" })).toBeVisible();
});

test("dragging the map moves a site's pin and confirms it", async ({ backend, openApp }) => {
  const seeker = await backend.createSeeker();
  const site = await backend.createSite(seeker, { lat: undefined, lng: undefined });
  const page = await openApp(`/sites/${site.id}/edit`, { user: seeker, height: 1100 });

  await page.getByTestId("map").hover();
  const { x, y } = await page.getByTestId("map").boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText("Location set.")).toBeVisible();
  await getButton(page, "Save site").click();
  await expect(getButton(page, "Post progress")).toBeVisible();

  const savedSite = await seeker.get(`/sites/${site.id}`);
  expect(savedSite.isPositionConfirmed).toBe(true);
  expect(savedSite.lng).toBeGreaterThan(site.lng);
});

test("a builder forms a team, names its lead and moves a worker to another site", async ({
  backend,
  openApp,
}) => {
  const seeker = await backend.createSeeker();
  const otherSite = await backend.createSite(seeker, { name: "Kothrud Heights" });
  await seeker.post("/teams", { siteId: otherSite.id, name: "Plaster" });
  const job = await backend.createJob(seeker);
  const mover = await backend.createWorker();
  const booking = await backend.createBooking(seeker, mover, job);
  await backend.createBooking(seeker, await backend.createWorker({ name: "Imran Ansari" }), job);
  const page = await openApp("/seeker/dashboard", { user: seeker });

  await page.getByRole("button", { name: "Teams", exact: true }).click();
  await expect(getButton(page, "Plaster")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "New team").click();
  await page.getByLabel("Team name").fill("Masonry");
  await getButton(page, "Save").click();
  await getButton(page, "Add workers").click();
  await page.getByRole("checkbox", { name: "Meena Devi" }).click();
  await page.getByRole("checkbox", { name: "Imran Ansari" }).click();
  await getButton(page, "Add 2 workers").click();

  await getButton(page, "Imran Ansari").click();
  await getButton(page, "Make team lead").click();
  await expect(getButton(page, /Imran Ansari.*Team lead/)).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectAccessible(page);

  await getButton(page, "Meena Devi").click();
  await getButton(page, "Move to another team or site").click();
  await page.getByRole("radio", { name: "Plaster" }).click();
  await expect(page.getByText("Work moves to Kothrud Heights from today.")).toBeVisible();
  await getButton(page, "Confirm").click();

  await expect(getButton(page, "Meena Devi")).toBeHidden();
  await expect(getVisibleText(page, "Riverside Towers · 1 worker")).toBeVisible();
  expect(await mover.get(`/bookings/${booking.id}`)).toMatchObject({ siteId: otherSite.id });

  await getButton(page, "Imran Ansari").click();
  await getButton(page, "Remove from team").click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByText("No workers in this team yet")).toBeVisible();
});

test("a builder with no site creates one for a new team, then renames and deletes the team", async ({
  backend,
  openApp,
}) => {
  const page = await openApp("/teams", { user: await backend.createSeeker() });

  await getButton(page, "New team").click();
  await getButton(page, "Add site").click();
  await page.getByLabel("Site name").fill("My house");
  await page.getByLabel("Address").fill("4 Temple Lane");
  await getButton(page, "Save site").click();
  await expect(getButton(page, "Save site")).toBeHidden();
  await page.getByLabel("Team name").fill("Masonry");
  await getButton(page, "Save").click();
  await expect(page.getByText("My house · 0 workers")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();

  await getButton(page, "Edit team").click();
  await page.getByLabel("Team name").fill("Plaster");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Plaster" })).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();

  await getButton(page, "Edit team").click();
  await getButton(page, "Delete team").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No teams yet")).toBeVisible();
});

test("a follower is told of a progress update and opens it", async ({ backend, openApp }) => {
  const seeker = await backend.createSeeker();
  const site = await backend.createSite(seeker);
  const workerPage = await openApp(`/seekers/${seeker.id}`, { user: await backend.createWorker() });
  await getButton(workerPage, "Follow").click();
  await expect(getButton(workerPage, "Following")).toBeVisible();
  await expectAccessible(workerPage);

  const page = await openApp(`/sites/${site.id}`, { user: seeker });
  await getButton(page, "Post progress").click();
  await page.getByRole("textbox", { name: "Work done (%)" }).fill("40");
  await page.getByLabel("What was done?").fill("Fourth slab cast");
  await getButton(page, "Send").click();
  await expect(page.getByText("40%", { exact: true })).toBeVisible();

  await workerPage.goto(new URL("/notifications", workerPage.url()).href);
  await getButton(workerPage, "Riverside Towers is 40% done").last().click();
  await expect(workerPage.getByText("Fourth slab cast", { exact: true })).toBeVisible();
  await expect(getButton(workerPage, "Post progress")).toBeHidden();

  await getButton(page, "Post progress").click();
  await expect(page.getByLabel("What was done?")).toHaveValue("");
  await getButton(page, "Increase: Work done").click();
  await getButton(page, "Send").click();
  await expect(workerPage.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "45");
});
