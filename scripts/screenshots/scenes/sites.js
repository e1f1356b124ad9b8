import resetSheetScroll from "../resetSheetScroll";

export const isSeeded = false;

const STATES = ["loading", "error", "offline"];
const CREW = [
  { name: "Suresh Yadav", skill: "karigar", dailyRate: 95_000, experienceYears: 22 },
  { name: "Imran Ansari", skill: "karigar", dailyRate: 85_000, pinCode: "411014" },
  { name: "Meena Devi", pinCode: "411002" },
  { name: "Venkatanarasimha Rajuvaripeta Subramanian", pinCode: "411004" },
];

async function hireCrew(backend, seeker, workers, jobFields) {
  const job = await backend.createJob(seeker, { slots: 6, ...jobFields });
  const bookings = [];
  for (const worker of workers) bookings.push(await backend.createBooking(seeker, worker, job));
  const marks = bookings.slice(0, 3).map(({ id }) => ({
    bookingId: id,
    date: backend.getDate(),
    mark: "present",
    markedAt: backend.getNow().toISOString(),
  }));
  await seeker.put("/attendance", { marks });
  return { job, bookings };
}

export async function setUp({ backend }) {
  const seeker = await backend.createSeeker();
  const workers = [];
  for (const fields of CREW) workers.push(await backend.createWorker(fields));
  const otherSite = await backend.createSite(seeker, {
    name: "Kothrud Heights",
    pinCode: "411038",
    lat: undefined,
    lng: undefined,
  });
  const site = await backend.createSite(seeker);
  const progressRoute = `/sites/${site.id}/progress-updates`;

  const past = await hireCrew(backend, seeker, workers.slice(0, 3), { siteId: site.id });
  await seeker.post(progressRoute, { pct: 40, note: "Columns cast up to the fourth floor." });
  await backend.setClock(`${backend.getDate(9)}T10:00+05:30`);
  await seeker.post("/payments", {
    bookingId: past.bookings[0].id,
    method: "cash",
    amount: 50_000,
  });
  for (const [index, { id }] of past.bookings.entries()) {
    await seeker.post(`/bookings/${id}/ratings`, { stars: 5 - index, comment: "Neat work." });
    await workers[index].post(`/bookings/${id}/ratings`, { stars: 5 });
  }

  const { job, bookings } = await hireCrew(backend, seeker, workers, { siteId: site.id });
  await backend.createJob(seeker, {
    siteId: otherSite.id,
    startDate: backend.getDate(7),
    endDate: backend.getDate(12),
  });
  const applicant = await backend.createWorker({ name: "Ganesh Pawar" });
  await applicant.post(`/jobs/${job.id}/applications`);
  await workers[2].put("/me/availability", { available: false });
  await seeker.post(progressRoute, { pct: 64, note: "Fifth slab poured. Curing until Friday." });
  await seeker.post("/teams", { siteId: otherSite.id, name: "Plaster" });
  const team = await seeker.post("/teams", { siteId: site.id, name: "Masonry" });
  const bookingIds = [bookings[0].id, bookings[1].id, bookings[3].id];
  await seeker.post(`/teams/${team.id}/members`, { bookingIds });
  await seeker.patch(`/teams/${team.id}`, { leadBookingId: bookingIds[0] });
  const { items: otherTeams } = await seeker.get(`/teams?siteId=${otherSite.id}`);
  return { seeker, worker: workers[0], site, otherSite, team, otherTeam: otherTeams[0] };
}

const asSeeker = ({ data }) => data.seeker;
const asWorker = ({ data }) => data.worker;
const asNewSeeker = ({ backend }) => backend.createSeeker();
const getSiteRoute = ({ data }) => `/sites/${data.site.id}`;
const getTeamRoute = ({ data }) => `/teams/${data.team.id}`;
const press =
  (key, role = "button") =>
  ({ page, t }) =>
    page.getByRole(role, { name: t(key) }).click();
const openMember = ({ page }) => page.getByRole("button", { name: "Imran Ansari" }).click();

export default [
  {
    name: "dashboard",
    login: asSeeker,
    route: "/seeker/dashboard",
    states: STATES,
  },
  {
    name: "dashboard-full",
    login: asSeeker,
    route: "/seeker/dashboard",
    options: { height: 1400 },
  },
  { name: "dashboard-first-time", login: asNewSeeker, route: "/seeker/dashboard" },
  { name: "site-form", login: asNewSeeker, route: "/sites/new", options: { height: 1050 } },
  { name: "site-form-errors", login: asNewSeeker, route: "/sites/new", steps: press("sites.save") },
  {
    name: "site-edit",
    login: asSeeker,
    route: ({ data }) => `/sites/${data.site.id}/edit`,
    states: STATES,
  },
  { name: "sites", login: asSeeker, route: "/sites", states: STATES },
  { name: "sites-empty", login: asNewSeeker, route: "/sites" },
  { name: "site", login: asSeeker, route: getSiteRoute, states: STATES, options: { height: 1150 } },
  { name: "site-unconfirmed", login: asSeeker, route: ({ data }) => `/sites/${data.otherSite.id}` },
  { name: "labour-cost", login: asSeeker, route: getSiteRoute, steps: press("sites.labourCost") },
  {
    name: "progress-form",
    login: asSeeker,
    route: getSiteRoute,
    steps: press("sites.progress.post"),
  },
  {
    name: "progress",
    login: asWorker,
    route: ({ data }) => `/sites/${data.site.id}/progress`,
    states: STATES,
  },
  {
    name: "progress-empty",
    login: asSeeker,
    route: ({ data }) => `/sites/${data.otherSite.id}/progress`,
  },
  { name: "teams", login: asSeeker, route: "/teams", states: STATES },
  { name: "teams-empty", login: asNewSeeker, route: "/teams" },
  { name: "team-form", login: asNewSeeker, route: "/teams", steps: press("teams.add") },
  { name: "team", login: asSeeker, route: getTeamRoute, states: STATES },
  { name: "team-empty", login: asSeeker, route: ({ data }) => `/teams/${data.otherTeam.id}` },
  { name: "team-member", login: asSeeker, route: getTeamRoute, steps: openMember },
  {
    name: "team-move",
    login: asSeeker,
    route: getTeamRoute,
    async steps(context) {
      await openMember(context);
      await press("teams.move")(context);
      await context.page.getByRole("radio", { name: "Plaster" }).click();
      await resetSheetScroll(context.page);
    },
  },
  {
    name: "team-add",
    login: asSeeker,
    route: ({ data }) => `/teams/${data.otherTeam.id}/add`,
    states: STATES,
    steps: ({ page }) => page.getByRole("checkbox").first().click(),
  },
  {
    name: "workers",
    login: asSeeker,
    route: "/workers",
    steps: press("common.skill.karigar", "radio"),
    states: STATES,
  },
  { name: "worker-filters", login: asSeeker, route: "/workers", steps: press("common.filters") },
  {
    name: "past-workers",
    login: asSeeker,
    route: "/workers",
    steps: press("directory.workedForYou", "tab"),
  },
  {
    name: "worker",
    login: asSeeker,
    route: ({ data }) => `/workers/${data.worker.id}`,
    states: STATES,
    options: { height: 1100 },
  },
  {
    name: "seeker",
    login: asWorker,
    route: ({ data }) => `/seekers/${data.seeker.id}`,
    states: STATES,
    options: { height: 1100 },
  },
];
