import stallRequests from "../stallRequests";

const STATES = ["loading", "error", "offline"];
const NASHIK_SITE = { name: "Godavari Heights", pinCode: "422001", lat: 20.02, lng: 73.76 };
const APPLICANTS = [
  { name: "Suresh Yadav", skill: "karigar", experienceYears: 9, dailyRate: 95_000 },
  { name: "Venkata Satyanarayana Lakshmi Narasimham", skill: "karigar", pinCode: "411038" },
  { name: "Lata More", skill: "helper", dailyRate: 60_000 },
];

export async function setUp({ backend }) {
  const seeker = await backend.createSeeker({ orgName: "Kale Constructions" });
  const site = await backend.createSite(seeker, { name: "Camp Road Plaza" });
  const job = await backend.createJob(seeker, {
    siteId: site.id,
    role: "karigar",
    slots: 8,
    ratePerDay: 95_000,
    startDate: backend.getDate(20),
    endDate: backend.getDate(25),
    description: "Brickwork and plaster on the third floor, from 8 am. Tools are on site.",
  });
  await backend.createBooking(seeker, await backend.createWorker({ name: "Imran Ansari" }), job);
  const applicants = [];
  for (const fields of APPLICANTS) applicants.push(await backend.createWorker(fields));
  for (const applicant of applicants) await applicant.post(`/jobs/${job.id}/applications`);

  const nashikSite = await backend.createSite(seeker, NASHIK_SITE);
  await backend.createJob(seeker, { siteId: nashikSite.id });
  await backend.createJob(seeker, { siteId: nashikSite.id, role: "foreman", ratePerDay: 110_000 });

  return {
    seeker,
    job,
    applicant: applicants[0],
    emptyJob: await backend.createJob(seeker, { siteId: site.id }),
    nashikWorker: await backend.createWorker({ pinCode: NASHIK_SITE.pinCode }),
    remoteWorker: await backend.createWorker({ name: "Tsering Angmo", pinCode: "194101" }),
  };
}

function pressControl(role, getName) {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: getName(t) })
      .first()
      .click();
}

const openMap = pressControl("tab", (t) => t("jobs.search.map"));
const asSeeker = ({ data }) => data.seeker;
const asRemoteWorker = ({ data }) => data.remoteWorker;
const getJobRoute = ({ data }) => `/jobs/${data.job.id}`;
const getApplicantsRoute = ({ data }) => `/jobs/${data.job.id}/applicants`;

export default [
  { name: "home", login: "Ramesh Kumar", route: "/worker/home", states: STATES },
  { name: "home-unverified", login: "Sanjay Paswan", route: "/worker/home" },
  { name: "home-empty", login: asRemoteWorker, route: "/worker/home" },
  { name: "search", login: "Ramesh Kumar", route: "/worker/search", states: STATES },
  { name: "search-empty", login: asRemoteWorker, route: "/worker/search" },
  {
    name: "search-filters",
    login: "Ramesh Kumar",
    route: "/worker/search",
    steps: pressControl("button", (t) => t("common.filters")),
  },
  { name: "search-map", login: "Ramesh Kumar", route: "/worker/search", steps: openMap },
  {
    name: "search-map-card",
    login: ({ data }) => data.nashikWorker,
    route: "/worker/search",
    async steps(scene) {
      await openMap(scene);
      await pressControl("button", (t) => t("map.jobsHere", { count: 2 }))(scene);
    },
  },
  { name: "search-map-empty", login: asRemoteWorker, route: "/worker/search", steps: openMap },
  { name: "detail", login: "Ramesh Kumar", route: getJobRoute, states: STATES },
  {
    name: "detail-submitting",
    login: "Ramesh Kumar",
    route: getJobRoute,
    async steps(scene) {
      await stallRequests(scene.page);
      await pressControl("button", (t) => t("applications.action.prebook"))(scene);
    },
  },
  { name: "detail-applied", login: ({ data }) => data.applicant, route: getJobRoute },
  {
    name: "detail-unverified",
    login: "Sanjay Paswan",
    route: getJobRoute,
    steps: pressControl("button", (t) => t("applications.action.prebook")),
  },
  {
    name: "applications",
    login: ({ data }) => data.applicant,
    route: "/worker/my-work?tab=applications",
    states: STATES,
  },
  { name: "applications-empty", login: asRemoteWorker, route: "/worker/my-work?tab=applications" },
  { name: "own-jobs", login: "Patil Builders", route: "/seeker/jobs", states: STATES },
  {
    name: "own-jobs-past",
    login: "Patil Builders",
    route: "/seeker/jobs",
    steps: pressControl("tab", (t) => t("jobs.own.group.past")),
  },
  { name: "own-jobs-empty", login: "Anita Deshmukh", route: "/seeker/jobs" },
  { name: "own-detail", login: asSeeker, route: getJobRoute, options: { height: 1200 } },
  { name: "post", login: "Patil Builders", route: "/jobs/new", states: STATES },
  {
    name: "post-errors",
    login: asSeeker,
    route: "/jobs/new",
    async steps(scene) {
      await scene.page.getByRole("textbox", { name: scene.t("jobs.form.ratePerDay") }).fill("");
      await pressControl("button", (t) => t("jobs.form.post"))(scene);
    },
  },
  { name: "post-no-site", login: "Anita Deshmukh", route: "/jobs/new" },
  {
    name: "edit-low-rate",
    login: asSeeker,
    route: ({ data }) => `/jobs/${data.job.id}/edit`,
    steps: ({ page, t }) =>
      page.getByRole("textbox", { name: t("jobs.form.ratePerDay") }).fill("700"),
    states: ["loading", "error"],
    options: { height: 1200 },
  },
  { name: "applicants", login: asSeeker, route: getApplicantsRoute, states: STATES },
  {
    name: "applicants-hired",
    login: asSeeker,
    route: getApplicantsRoute,
    steps: pressControl("tab", (t) => t("applications.tab.accepted")),
  },
  {
    name: "applicants-empty",
    login: asSeeker,
    route: ({ data }) => `/jobs/${data.emptyJob.id}/applicants`,
  },
  {
    name: "invite",
    login: asSeeker,
    route: ({ data }) => `/workers/${data.applicant.id}`,
    steps: pressControl("button", (t) => t("jobs.invite.title")),
  },
];
