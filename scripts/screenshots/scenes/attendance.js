import { SITE_POSITION } from "../../../test/e2e/support/backend";
import { goOffline } from "../../../test/e2e/support/browser";

export const isSeeded = false;

const STATES = ["loading", "error", "offline"];
// Seven days share the whole width of the screen, which at 320 gives each 45.
const CALENDAR_DEFECT = "small target";
const NAMES = [
  "Suresh Yadav",
  "Imran Ansari",
  "Meena Devi",
  "Venkata Subramanyam Lakshminarayana Rao",
  "Ganesh Pawar",
];
const PAST_MARKS = ["present", "present", "half", "present", "absent", null, "present", "present"];

/** A crew of five on its ninth day; the first worker also has past and upcoming bookings. */
export async function setUp({ backend }) {
  const now = backend.getNow();
  const today = backend.getDate();
  await backend.setClock(`${backend.getDate(-14)}T09:00+05:30`);
  const seeker = await backend.createSeeker();
  const site = await backend.createSite(seeker);
  const otherSite = await backend.createSite(seeker, { name: "Baner Villa" });
  const workers = await Promise.all(NAMES.map((name) => backend.createWorker({ name })));

  async function bookWorkers(crew, siteId, firstDay, lastDay) {
    const job = await backend.createJob(seeker, {
      siteId,
      role: "karigar",
      ratePerDay: 95_000,
      slots: crew.length,
      startDate: backend.getDate(firstDay),
      endDate: backend.getDate(lastDay),
    });
    return Promise.all(crew.map((worker) => backend.createBooking(seeker, worker, job)));
  }
  const putMark = (booking, date, mark) =>
    seeker.put("/attendance", {
      marks: [{ bookingId: booking.id, date, mark, markedAt: backend.getNow() }],
    });

  const [pastBooking] = await bookWorkers([workers[0]], otherSite.id, 0, 1);
  await putMark(pastBooking, backend.getDate(), "present");
  const bookings = await bookWorkers(workers.slice(0, 4), site.id, 6, 20);
  await bookWorkers([workers[4]], otherSite.id, 6, 20);
  const [upcomingBooking] = await bookWorkers([workers[0]], otherSite.id, 23, 25);
  await bookWorkers([workers[0]], site.id, 28, 33);
  const team = await seeker.post("/teams", { siteId: site.id, name: "Masonry" });
  const bookingIds = bookings.slice(0, 3).map(({ id }) => id);
  await seeker.post(`/teams/${team.id}/members`, { bookingIds });
  await seeker.patch(`/teams/${team.id}`, { leadBookingId: bookingIds[0] });

  await backend.setClock(now);
  for (const [index, mark] of PAST_MARKS.entries()) {
    if (mark) await putMark(bookings[0], backend.getDate(index - PAST_MARKS.length), mark);
  }
  await workers[1].post(`/bookings/${bookings[1].id}/check-in`, {
    lat: SITE_POSITION.lat + 0.00035,
    lng: SITE_POSITION.lng,
    accuracyMeters: 12,
    isMocked: false,
    capturedAt: backend.getNow(),
  });
  await putMark(bookings[1], today, "half");
  await putMark(bookings[2], today, "present");
  return { seeker, workers, bookings, pastBooking, upcomingBooking };
}

export default [
  {
    name: "roster",
    login: ({ data }) => data.seeker,
    route: "/seeker/attendance",
    states: STATES,
    options: { height: 1100 },
  },
  {
    name: "roster-confirm",
    login: ({ data }) => data.seeker,
    route: "/seeker/attendance",
    steps: ({ page, t }) =>
      page.getByRole("button", { name: t("attendance.bulk.markOthers", { count: 3 }) }).click(),
  },
  {
    name: "roster-empty",
    login: ({ backend }) => backend.createSeeker(),
    route: "/seeker/attendance",
  },
  {
    name: "queue",
    login: ({ data }) => data.seeker,
    route: "/seeker/attendance",
    async steps({ page, t }) {
      await goOffline(page);
      const absentButtons = page.getByRole("radio", { name: t("attendance.mark.absent") });
      await absentButtons.nth(0).click();
      await absentButtons.nth(1).click();
      await page.getByRole("button", { name: t("offline.offlineWaiting", { total: 2 }) }).click();
    },
  },
  {
    name: "calendar-worker",
    acceptedDefect: CALENDAR_DEFECT,
    login: ({ data }) => data.workers[0],
    route: ({ data }) => `/bookings/${data.bookings[0].id}/attendance`,
    states: STATES,
  },
  {
    name: "calendar-seeker",
    acceptedDefect: CALENDAR_DEFECT,
    login: ({ data }) => data.seeker,
    route: ({ data }) => `/bookings/${data.bookings[1].id}/attendance`,
    options: { height: 1000 },
  },
];
