export { isSeeded, setUp } from "./attendance";

const STATES = ["loading", "error", "offline"];

const getWorker = ({ data }) => data.workers[0];

export default [
  { name: "my-work", login: getWorker, route: "/worker/my-work", states: STATES },
  { name: "my-work-past", login: getWorker, route: "/worker/my-work?tab=past" },
  {
    name: "my-work-empty",
    login: ({ backend }) => backend.createWorker(),
    route: "/worker/my-work",
  },
  {
    name: "worker-active",
    login: getWorker,
    route: ({ data }) => `/bookings/${data.bookings[0].id}`,
    options: { height: 1500 },
  },
  {
    name: "worker-completed",
    login: getWorker,
    route: ({ data }) => `/bookings/${data.pastBooking.id}`,
    options: { height: 1200 },
  },
  {
    name: "seeker-active",
    login: ({ data }) => data.seeker,
    route: ({ data }) => `/bookings/${data.bookings[0].id}`,
    options: { height: 1200 },
  },
  {
    name: "seeker-upcoming",
    login: ({ data }) => data.seeker,
    route: ({ data }) => `/bookings/${data.upcomingBooking.id}`,
    states: STATES,
  },
  {
    name: "cancel",
    login: ({ data }) => data.seeker,
    route: ({ data }) => `/bookings/${data.upcomingBooking.id}`,
    steps: ({ page, t }) => page.getByRole("button", { name: t("bookings.cancel.action") }).click(),
  },
  {
    name: "check-in-denied",
    login: getWorker,
    route: "/worker/home",
    async steps({ page, t }) {
      await page.getByRole("button", { name: t("attendance.checkIn.action") }).click();
      await page.getByText(t("attendance.checkIn.askBuilder")).waitFor();
    },
  },
];
