import { AGENT_PHONE, createHalfDayBooking } from "../../../test/e2e/support/console";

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

const login = ({ data }) => data.worker;

export default [
  {
    name: "answers",
    login,
    route: "/support",
    steps: ({ page, t }) =>
      page.getByRole("button", { name: t("support.question.wrongDay") }).click(),
  },
  { name: "tickets", login, route: "/support?tab=tickets", states: ["loading", "error"] },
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
  },
  { name: "redeem-form", login, route: "/support/new?kind=redeem" },
  { name: "question", login, route: ({ data }) => `/support/${data.question.id}` },
  { name: "dispute", login, route: ({ data }) => `/support/${data.dispute.id}` },
];
