import completeWork from "../../../test/e2e/support/completedWork";
import stallRequests from "../stallRequests";

const STATES = ["loading", "error", "offline"];

export async function setUp({ backend }) {
  const seeker = await backend.createSeeker({ orgName: "Kulkarni Constructions" });
  const workers = [];
  for (const name of ["Lakshmi Narayanan Venkatasubramanian", "Raju Yadav", "Salim Shaikh"]) {
    workers.push(await backend.createWorker({ name }));
  }
  const bookings = await completeWork(backend, seeker, workers, 1);
  await backend.createJob(seeker);
  await backend.createJob(seeker, { role: "karigar" });
  return { seeker, worker: workers[0], booking: bookings[0] };
}

const createNewWorker = ({ backend }) => backend.createWorker();
const getCrewSeeker = ({ data }) => data.seeker;

function chooseStars({ page, t }, stars) {
  const name = t("common.ratedOutOfFive", { rating: stars });
  return page.getByRole("radio", { name }).first().click();
}

function buyBoost({ page, t }) {
  return page.getByRole("button", { name: t("rewards.store.buy", { price: "₹49" }) }).click();
}

export default [
  { name: "progress", login: "worker", route: "/worker/progress", states: STATES },
  { name: "progress-full", login: "worker", route: "/worker/progress", options: { height: 2200 } },
  { name: "progress-new", login: createNewWorker, route: "/worker/progress" },
  {
    name: "achievements",
    login: "worker",
    route: "/worker/progress",
    async steps({ page, t, user }) {
      const { achievements } = await user.get("/me/progress");
      const value = achievements.filter(({ isUnlocked }) => isUnlocked).length;
      const name = t("rewards.outOf", { value, total: achievements.length });
      await page.getByRole("button", { name }).click();
    },
  },
  { name: "work-history", login: "worker", route: "/worker/work-history", states: STATES },
  { name: "work-history-empty", login: createNewWorker, route: "/worker/work-history" },
  { name: "wallet", login: "worker", route: "/wallet", states: STATES },
  { name: "wallet-empty", login: createNewWorker, route: "/wallet" },
  { name: "reviews", login: "worker", route: ({ user }) => `/reviews/${user.id}`, states: STATES },
  { name: "reviews-empty", login: createNewWorker, route: ({ user }) => `/reviews/${user.id}` },
  {
    name: "rate",
    login: ({ data }) => data.worker,
    route: ({ data }) => `/bookings/${data.booking.id}/rate`,
    steps: (context) => chooseStars(context, 4),
    states: STATES,
  },
  {
    name: "rate-submitting",
    login: ({ data }) => data.worker,
    route: ({ data }) => `/bookings/${data.booking.id}/rate`,
    async steps(context) {
      const { page, t } = context;
      await chooseStars(context, 4);
      await stallRequests(page);
      await page.getByRole("button", { name: t("ratings.send", { count: 1 }) }).click();
    },
  },
  {
    name: "rate-crew",
    login: getCrewSeeker,
    route: "/ratings",
    steps: (context) => chooseStars(context, 5),
    states: STATES,
  },
  { name: "rate-crew-empty", login: createNewWorker, route: "/ratings" },
  { name: "store-worker", login: "worker", route: "/store", states: STATES },
  { name: "store-bought", login: createNewWorker, route: "/store", steps: buyBoost },
  {
    name: "store-running",
    login: createNewWorker,
    route: "/store",
    async steps(context) {
      await buyBoost(context);
      await context.page.getByRole("button", { name: context.t("common.done") }).click();
    },
  },
  { name: "store-seeker", login: getCrewSeeker, route: "/store" },
];
