import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  SITE_POSITION,
  test,
  waitForCachedText,
} from "./support";

const AT_THE_SITE = {
  permissions: ["geolocation"],
  geolocation: { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng, accuracy: 12 },
};

// A fixed hour keeps a test from crossing midnight.
test.beforeEach(({ backend }) => backend.setClock(`${backend.getDate(1)}T09:00+05:30`));

async function createCrew(backend, names) {
  const seeker = await backend.createSeeker();
  const job = await backend.createJob(seeker, { slots: names.length });
  const members = await Promise.all(
    names.map(async (name) => {
      const worker = await backend.createWorker({ name });
      return { worker, booking: await backend.createBooking(seeker, worker, job) };
    }),
  );
  return { seeker, members };
}

function getMarkButton(page, workerName, name) {
  return page.getByRole("radiogroup", { name: workerName }).getByRole("radio", { name });
}

async function listStoredMarks(seeker) {
  return (await seeker.get("/attendance")).entries.map(({ mark }) => mark);
}

test("marks made with no network survive a reload and are synced on reconnect", async ({
  backend,
  openApp,
}) => {
  const { seeker } = await createCrew(backend, ["Imran Ansari", "Meena Devi"]);
  const page = await openApp("/seeker/attendance", { user: seeker });
  await waitForCachedText(page, "Imran Ansari");
  await goOffline(page);

  await getMarkButton(page, "Imran Ansari", "Half").click();
  await getMarkButton(page, "Meena Devi", "Absent").click();
  await getMarkButton(page, "Meena Devi", "Present").click();
  await expect(getMarkButton(page, "Meena Devi", "Present")).toBeChecked();
  await page.reload();

  await expect(page.getByText("Will send when online")).toHaveCount(2);
  await expect(getMarkButton(page, "Imran Ansari", "Half")).toBeChecked();
  await expectAccessible(page);
  expect(await listStoredMarks(seeker)).toEqual([null, null]);

  await goOnline(page);

  await expect(page.getByText("Saved", { exact: true })).toHaveCount(2);
  expect(await listStoredMarks(seeker)).toEqual(["half", "present"]);
});

test("the next morning's roster opens with no network although it was never viewed", async ({
  backend,
  openApp,
}) => {
  const { seeker } = await createCrew(backend, ["Meena Devi"]);
  const page = await openApp("/seeker/dashboard", { user: seeker });
  await waitForCachedText(page, "rosterPrefetch");
  await goOffline(page);
  await backend.setClock(`${backend.getDate(1)}T08:00+05:30`);
  await page.reload();

  await page.getByRole("tab", { name: "Attendance" }).click();
  await getMarkButton(page, "Meena Devi", "Present").click();
  await expect(page.getByText("Will send when online")).toBeVisible();
  await goOnline(page);

  await expect.poll(() => listStoredMarks(seeker)).toEqual(["present"]);
});

test("the dashboard's attendance tile opens today after an earlier date was viewed", async ({
  backend,
  openApp,
}) => {
  const { seeker } = await createCrew(backend, ["Meena Devi"]);
  const page = await openApp(`/seeker/attendance?date=${backend.getDate(-1)}`, { user: seeker });
  await expect(page.getByText("Nobody is booked for this day")).toBeVisible();

  await page.getByRole("tab", { name: "Dashboard" }).click();
  await page.getByRole("button", { name: /0\/1/ }).click();

  await expect(getMarkButton(page, "Meena Devi", "Present")).toBeVisible();
});

test("three taps from the dashboard mark 60 workers present", async ({ backend, openApp }) => {
  test.slow();
  const names = Array.from({ length: 60 }, (_, index) => `Worker ${index + 1}`);
  const { seeker } = await createCrew(backend, names);
  const page = await openApp("/seeker/dashboard", { user: seeker });

  await page.getByRole("tab", { name: "Attendance" }).click();
  await page.getByRole("button", { name: "Mark all 60 present" }).click();
  await page.getByRole("button", { name: "Mark present" }).click();

  await expect(page.getByText("60 of 60 marked")).toBeVisible();
  await expect.poll(() => listStoredMarks(seeker)).toEqual(names.map(() => "present"));
});

test("a worker checks in with one tap, sees the builder's correction and can dispute it", async ({
  backend,
  openApp,
}) => {
  const { seeker, members } = await createCrew(backend, ["Meena Devi"]);
  const [{ worker, booking }] = members;
  const workerPage = await openApp("/worker/home", { user: worker, ...AT_THE_SITE });

  await workerPage.getByRole("button", { name: "Check in at site" }).click();

  await expect(workerPage.getByText("You are checked in")).toBeVisible();
  await workerPage.getByRole("button", { name: "Done" }).click();

  const seekerPage = await openApp("/seeker/attendance", { user: seeker });
  await expect(seekerPage.getByText(/Checked in 9:\d\d\sam · 0\sm/)).toBeVisible();
  await getMarkButton(seekerPage, "Meena Devi", "Half").click();
  await expect.poll(() => listStoredMarks(seeker)).toEqual(["half"]);

  await workerPage.getByRole("button", { name: /Today · day 1 of 5/ }).click();
  await workerPage.getByRole("button", { name: /^Attendance/ }).click();
  await expect(workerPage.getByText("Present · Meena Devi")).toBeVisible();
  await expect(workerPage.getByText("Half · Patil Builders")).toBeVisible();
  await expectAccessible(workerPage);

  await workerPage.getByRole("button", { name: "This is wrong" }).click();
  await expect(workerPage).toHaveURL(
    new RegExp(`/support/new\\?bookingId=${booking.id}&date=${backend.getDate()}`),
  );
});
