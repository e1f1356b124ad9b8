import { goOffline, PHOTO_PATH } from "../../../test/e2e/support";
import { sendChatPhoto } from "../../../test/e2e/support/chat";
import resetSheetScroll from "../resetSheetScroll";

export const isSeeded = false;

const STATES = ["loading", "error", "offline"];

async function createThread(worker, job, messages = []) {
  const { id } = await worker.post("/threads", { jobId: job.id });
  for (const [sender, body] of messages) await sender.post(`/threads/${id}/messages`, { body });
  return id;
}

export async function setUp({ backend }) {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  const longName = "Venkata Satyanarayana Murthy Chintalapudi";
  const [karigar, helper] = [
    await backend.createWorker({ name: longName, skill: "karigar" }),
    await backend.createWorker({ name: "राजू यादव" }),
  ];
  const job = await backend.createJob(seeker);
  await backend.createBooking(seeker, worker, job);

  const threadId = await createThread(worker, job, [
    [seeker, "कल सुबह 8 बजे गेट नंबर 2 पर आ जाइए।"],
    [worker, "ठीक है। औज़ार लाने हैं?"],
  ]);
  await sendChatPhoto(seeker, threadId);
  await seeker.post(`/threads/${threadId}/read`, { sequence: 2 });
  await worker.post(`/threads/${threadId}/messages`, { body: "I will be there on time" });
  await createThread(helper, job, [
    [helper, "मुझे यह काम चाहिए"],
    [helper, "काम कितने बजे शुरू होगा?"],
  ]);
  const blockedThreadId = await createThread(karigar, job, [[karigar, "Send ₹500 first"]]);
  await seeker.put(`/threads/${blockedThreadId}/block`);
  return { seeker, worker, threadId, blockedThreadId, newJob: await backend.createJob(seeker) };
}

const getWorker = ({ data }) => data.worker;
const getSeeker = ({ data }) => data.seeker;
const room = { login: getWorker, route: ({ data }) => `/threads/${data.threadId}` };
const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function sendWhileOffline({ page, t }) {
  await goOffline(page);
  await page.getByRole("textbox", { name: t("chat.message") }).fill("मैं समय पर पहुँच जाऊँगा");
  await pressButton(page, t("common.send"));
}

export default [
  {
    name: "threads",
    acceptedDefect: "truncated text",
    login: getSeeker,
    route: "/seeker/chat",
    states: STATES,
  },
  { name: "threads-empty", login: ({ backend }) => backend.createWorker(), route: "/worker/chat" },
  { name: "room", ...room, states: STATES },
  { name: "room-queued", ...room, steps: sendWhileOffline },
  {
    name: "room-empty",
    login: getWorker,
    route: ({ data }) => `/threads/open?jobId=${data.newJob.id}`,
    states: ["loading", "error"],
  },
  {
    name: "room-blocked",
    acceptedDefect: "truncated text",
    login: getSeeker,
    route: ({ data }) => `/threads/${data.blockedThreadId}`,
  },
  { name: "menu", ...room, steps: ({ page, t }) => pressButton(page, t("chat.menu.title")) },
  {
    name: "report",
    ...room,
    async steps({ page, t }) {
      await pressButton(page, t("chat.menu.title"));
      await page.getByRole("button", { name: t("chat.report.action") }).click();
    },
  },
  { name: "photo-source", ...room, steps: ({ page, t }) => pressButton(page, t("chat.addPhoto")) },
  {
    name: "photo-preview",
    ...room,
    async steps({ page, t }) {
      await pressButton(page, t("chat.addPhoto"));
      const chooser = page.waitForEvent("filechooser");
      await page.getByRole("button", { name: t("profile.idPhoto.gallery") }).click();
      await resetSheetScroll(page);
      await (await chooser).setFiles(PHOTO_PATH);
    },
  },
  { name: "photo-viewer", ...room, steps: ({ page, t }) => pressButton(page, t("chat.photo")) },
  { name: "notifications", login: getWorker, route: "/notifications", states: STATES },
  {
    name: "notifications-empty",
    login: ({ backend }) => backend.createSeeker(),
    route: "/notifications",
  },
  {
    name: "notification-settings",
    login: getWorker,
    route: "/settings/notifications",
    states: ["offline"],
  },
];
