// What follows an action: success moments, confirmations and refusals. Most scenes change their
// data, so each creates its own.
import { SITE_POSITION } from "../../../test/e2e/support/backend";
import { goOffline } from "../../../test/e2e/support/browser";
import { createSupervisor } from "../../../test/e2e/support/completedWork";

export const isSeeded = false;

const AT_SITE = {
  permissions: ["geolocation"],
  geolocation: { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng, accuracy: 12 },
};

async function createOpenJob(backend) {
  const seeker = await backend.createSeeker();
  return { seeker, worker: await backend.createWorker(), job: await backend.createJob(seeker) };
}

async function createApplication(backend) {
  const records = await createOpenJob(backend);
  await records.worker.post(`/jobs/${records.job.id}/applications`);
  return records;
}

async function createBooking(backend) {
  const { seeker, worker, job } = await createOpenJob(backend);
  return { seeker, worker, job, booking: await backend.createBooking(seeker, worker, job) };
}

async function createWorkedDay(backend) {
  const records = await createBooking(backend);
  const mark = { bookingId: records.booking.id, date: backend.getDate(), mark: "present" };
  await records.seeker.put("/attendance", { marks: [{ ...mark, markedAt: backend.getNow() }] });
  return records;
}

async function createCashRecord(backend) {
  const records = await createWorkedDay(backend);
  const request = { bookingId: records.booking.id, method: "cash" };
  return { ...records, payment: await records.seeker.post("/payments", request) };
}

/** Returns a scene's `login`: the `role` of new records, with those records as its properties. */
function createLogin(role, createRecords) {
  return async ({ backend }) => {
    const records = await createRecords(backend);
    return { ...records[role], ...records };
  };
}

/** Returns a scene's `steps`, which press the buttons that the translation `keys` name. */
function pressButtons(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) {
      await page
        .getByRole("button", { name: t(key), exact: true })
        .last()
        .click();
    }
  };
}

function pressButtonsOffline(...keys) {
  return async (context) => {
    await goOffline(context.page);
    await pressButtons(...keys)(context);
  };
}

const getJobRoute = ({ user }) => `/jobs/${user.job.id}`;
const getPaymentRoute = ({ user }) => `/payments/${user.payment.id}`;
const getPayRunRoute = ({ user }) => `/payments/run?siteId=${user.booking.siteId}`;

export default [
  {
    name: "applied",
    login: createLogin("worker", createOpenJob),
    route: getJobRoute,
    steps: pressButtons("applications.action.apply"),
  },
  {
    name: "apply-offline",
    login: createLogin("worker", createOpenJob),
    route: getJobRoute,
    steps: pressButtonsOffline("applications.action.apply"),
  },
  {
    name: "no-voice",
    login: createLogin("worker", createOpenJob),
    route: getJobRoute,
    async steps(context) {
      await pressButtons("speech.listen")(context);
      await context.page.getByText(context.t("speech.noVoice")).waitFor();
    },
  },
  {
    name: "hired",
    login: createLogin("seeker", createApplication),
    route: ({ user }) => `/jobs/${user.job.id}/applicants`,
    steps: pressButtons("applications.accept"),
  },
  {
    name: "checked-in",
    login: createLogin("worker", createBooking),
    route: "/worker/home",
    options: AT_SITE,
    steps: pressButtons("attendance.checkIn.action"),
  },
  {
    name: "check-in-queued",
    login: createLogin("worker", createBooking),
    route: "/worker/home",
    options: AT_SITE,
    steps: pressButtonsOffline("attendance.checkIn.action"),
  },
  { name: "home-payment", login: createLogin("worker", createCashRecord), route: "/worker/home" },
  {
    name: "pay-run-confirm",
    login: createLogin("seeker", createWorkedDay),
    route: getPayRunRoute,
    steps: pressButtons("payments.run.record"),
  },
  {
    name: "pay-run-recorded",
    login: createLogin("seeker", createWorkedDay),
    route: getPayRunRoute,
    steps: pressButtons("payments.run.record", "common.confirm"),
  },
  {
    name: "payment-deny",
    login: createLogin("worker", createCashRecord),
    route: getPaymentRoute,
    steps: pressButtons("payments.answer.no"),
  },
  {
    name: "payment-received",
    login: createLogin("worker", createCashRecord),
    route: getPaymentRoute,
    steps: pressButtons("payments.answer.yes", "payments.answer.yes"),
  },
  {
    name: "nothing-saved",
    login: createLogin("worker", createOpenJob),
    route: "/settings",
    steps: pressButtonsOffline("rewards.wallet.title"),
  },
  {
    name: "discard",
    login: createLogin("seeker", createOpenJob),
    route: "/sites",
    async steps(context) {
      await pressButtons("sites.add")(context);
      await context.page.getByLabel(context.t("sites.name")).fill("Baner Villa");
      await pressButtons("common.back")(context);
    },
  },
  {
    name: "sign-out",
    login: createLogin("worker", createOpenJob),
    route: "/settings",
    steps: pressButtons("auth.signOut"),
  },
  {
    name: "delete-account",
    login: createLogin("worker", createOpenJob),
    route: "/settings/delete-account",
    steps: pressButtons("settings.deletion.submit"),
  },
  {
    name: "new-level",
    login: ({ backend }) => createSupervisor(backend),
    route: "/worker/progress",
  },
  {
    name: "home-supervisor",
    login: ({ backend }) => createSupervisor(backend),
    route: "/worker/home",
  },
];
