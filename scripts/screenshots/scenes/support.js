import { AGENT_PHONE, createHalfDayBooking } from "../../../test/e2e/support/console";
import stallRequests from "../stallRequests";

async function sendAgentReply(backend, ticket, body) {
  const headers = { Cookie: `sahul_console=${(await backend.signIn(AGENT_PHONE)).token}` };
  const page = await (await fetch(`${backend.url}/admin/`, { headers })).text();
  const [, csrfToken] = page.match(/name="csrfToken" value="(\w+)"/);
  await fetch(`${backend.url}/admin/tickets/${ticket.id}/replies`, {
    method: "POST",
    headers,
    body: new URLSearchParams({ csrfToken, body }),
  });
}

export async function setUp({ backend }) {
  const { worker, booking } = await createHalfDayBooking(backend);
  const question = await worker.post("/tickets", {
    subject: "My account or ID",
    body: "I have moved to Hadapsar. How do I see jobs near my new room?",
  });
  const dispute = await worker.post("/tickets", {
    bookingId: booking.id,
    date: backend.getDate(),
    body: "मैंने पूरा दिन काम किया था।",
  });
  await sendAgentReply(backend, dispute, "हमने मालिक से बात की है। आज हाज़िरी ठीक हो जाएगी।");
  return { worker, booking, question, dispute };
}

const STATES = ["loading", "error", "offline"];

const login = ({ data }) => data.worker;

export default [
  {
    name: "answers",
    login,
    route: "/support",
    steps: ({ page, t }) =>
      page.getByRole("button", { name: t("support.question.wrongDay") }).click(),
  },
  {
    name: "tickets",
    acceptedDefect: "truncated text",
    login,
    route: "/support?tab=tickets",
    states: STATES,
  },
  { name: "no-tickets", login: "seeker", route: "/support?tab=tickets" },
  {
    name: "question-form",
    login,
    route: "/support/new",
    steps: ({ page, t }) => page.getByRole("button", { name: t("common.send") }).click(),
  },
  {
    name: "dispute-form",
    login,
    route: ({ backend, data }) =>
      `/support/new?bookingId=${data.booking.id}&date=${backend.getDate()}`,
    states: STATES,
  },
  {
    name: "dispute-submitting",
    login,
    route: ({ data }) => `/support/new?bookingId=${data.booking.id}`,
    async steps({ page, t }) {
      await page.getByRole("radio").first().click();
      await stallRequests(page);
      await page.getByRole("button", { name: t("common.send") }).click();
    },
  },
  { name: "redeem-form", login: "worker", route: "/support/new?kind=redeem" },
  { name: "question", login, route: ({ data }) => `/support/${data.question.id}` },
  { name: "dispute", login, route: ({ data }) => `/support/${data.dispute.id}`, states: STATES },
];
