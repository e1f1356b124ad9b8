import { AGENT_PHONE, createHalfDayBooking } from "../../../test/e2e/support/console";

const WORKER_WITH_REWARDS_PHONE = "9000000011";
const DESKTOP = { width: 1440, height: 900 };

export const languages = ["en"];

export async function setUp({ backend }) {
  const { seeker, worker, booking } = await createHalfDayBooking(backend);
  await seeker.post("/payments", { bookingId: booking.id, method: "cash", amount: 30_000 });
  const thread = await worker.post("/threads", { jobId: booking.jobId });
  await worker.post(`/threads/${thread.id}/messages`, { body: "साहब, आज आधा दिन क्यों लगाया?" });
  await seeker.post(`/threads/${thread.id}/messages`, { body: "You left after lunch." });
  await worker.post(`/threads/${thread.id}/reports`, { reason: "fraud", note: "Cuts my days." });
  await worker.post("/tickets", {
    bookingId: booking.id,
    date: backend.getDate(),
    body: "I worked until six. The foreman saw me.",
  });
  await (await backend.signIn(WORKER_WITH_REWARDS_PHONE)).post("/tickets", { kind: "redeem" });
  return { worker, agent: await backend.signIn(AGENT_PHONE) };
}

/** Shows the console's `path` as an agent; with `opensFirstRow`, the first record of that list. */
function createScene(name, path, { opensFirstRow = false } = {}) {
  return {
    name,
    route: ({ backend }) => `${backend.url}/admin/sign-in`,
    options: DESKTOP,
    async steps({ page, backend, data }) {
      const url = `${backend.url}/admin/`;
      await page.context().clearCookies();
      await page.context().addCookies([{ name: "sahul_console", value: data.agent.token, url }]);
      await page.goto(url + (typeof path === "function" ? path(data) : path));
      if (opensFirstRow) await page.getByRole("table").getByRole("link").first().click();
    },
  };
}

export default [
  { name: "sign-in", route: ({ backend }) => `${backend.url}/admin/`, options: DESKTOP },
  createScene("id-checks", "verifications"),
  createScene("id-check", "verifications", { opensFirstRow: true }),
  createScene("disputes", "disputes"),
  createScene("dispute", "disputes", { opensFirstRow: true }),
  createScene("ticket", "tickets", { opensFirstRow: true }),
  createScene("no-tickets", "tickets?status=closed"),
  createScene("payout", "payouts", { opensFirstRow: true }),
  createScene("reports", "reports"),
  createScene("report", "reports", { opensFirstRow: true }),
  createScene("user-lookup", "users"),
  createScene("user", ({ worker }) => `users/${worker.id}`),
  createScene("wage-rates", "wage-rates"),
  createScene("audit", "audit"),
  createScene("overview", ""),
  createScene("error", "missing"),
];
