import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import client from "@/api/client";
import { discardQueueItem, enqueue, QueueRefusal, retryQueueItem } from "@/features/queue";
import { startQueueReplay } from "@/features/queue/lib/userQueue";
import { selectQueueItems } from "@/redux/queueSlice";
import { signedIn, signedOut } from "@/redux/sessionSlice";
import store from "@/redux/store";

import { failWithTimeout, reply } from "../../support/mockApi";
import startSession from "../../support/startSession";
import { buildSeeker, buildWorker } from "../../support/users";

const user = buildSeeker();
const getItems = () => selectQueueItems(store.getState());
const advanceTime = (durationMs = 1) => jest.advanceTimersByTimeAsync(durationMs);
let stopReplay;

afterEach(() => stopReplay());

/** Starts the app with one item type, "note", whose requests `answer` handles. */
async function startQueue({ answer = {}, isOnline = true, ...handler } = {}) {
  stopReplay?.();
  const { api } = await startSession({ user, routes: { "POST /notes": answer } });
  onlineManager.setOnline(isOnline);
  const note = { send: ({ payload }) => client.post("/notes", payload), ...handler };
  stopReplay = startQueueReplay({ handlers: { note }, services: {} });
  await advanceTime();
  return { api, getSentTexts: () => api.getRequests("POST /notes").map(({ body }) => body.text) };
}

async function enqueueNotes(...texts) {
  await Promise.all(texts.map((text) => enqueue("note", { text })));
  await advanceTime();
}

test("items made offline are sent in order on reconnect", async () => {
  const { getSentTexts } = await startQueue({ isOnline: false });
  await enqueueNotes("A", "B", "C");
  expect(getSentTexts()).toEqual([]);

  onlineManager.setOnline(true);
  await advanceTime();

  expect(getSentTexts()).toEqual(["A", "B", "C"]);
  expect(getItems()).toEqual([]);
});

test("three photos and 60 marks are all still queued after a restart", async () => {
  await startQueue({ isOnline: false });
  const payloads = [
    ...["a.jpg", "b.jpg", "c.jpg"].map((photoPath) => ({ photoPath })),
    ...Array.from({ length: 60 }, (_, index) => ({ bookingId: index, mark: "present" })),
  ];
  await Promise.all(payloads.map((payload) => enqueue("note", payload)));

  await startQueue({ isOnline: false });

  expect(getItems().map(({ payload }) => payload)).toEqual(payloads);
});

test.each([
  ["a timeout", failWithTimeout],
  ["a 429", reply(429, { code: "rate_limited", message: "Slow down." })],
  ["a 500", reply(500, "")],
])("after %s the item is retried with backoff, and later items wait", async (name, answer) => {
  const { api, getSentTexts } = await startQueue({ answer });
  await enqueueNotes("A", "B");

  await advanceTime(1_000 + 2_000 + 3_000);
  expect(getSentTexts()).toEqual(["A", "A", "A"]);
  api.routes["POST /notes"] = {};
  await advanceTime(1_000);

  expect(getSentTexts()).toEqual(["A", "A", "A", "A", "B"]);
});

describe("a refused item", () => {
  const refusal = { code: "date_in_future", message: "That day has not come yet." };
  const answer = ({ body }) => (body.text === "A" ? reply(400, refusal) : {});

  test("fails with the server's message, and the rest go on", async () => {
    const { getSentTexts } = await startQueue({ answer });

    await enqueueNotes("A", "B");

    expect(getSentTexts()).toEqual(["A", "B"]);
    expect(getItems()).toMatchObject([
      { payload: { text: "A" }, status: "failed", error: refusal },
    ]);
  });

  test("stays failed after a restart until it is retried", async () => {
    await startQueue({ answer });
    await enqueueNotes("A");
    const { getSentTexts } = await startQueue();
    expect(getSentTexts()).toEqual([]);

    await retryQueueItem(getItems()[0].id);
    await advanceTime();

    expect(getSentTexts()).toEqual(["A"]);
  });

  test("can be discarded for good, which lets its handler delete its files", async () => {
    const onDiscard = jest.fn();
    await startQueue({ answer, onDiscard });
    await enqueueNotes("A");

    await discardQueueItem(getItems()[0].id);
    await startQueue();

    expect(getItems()).toEqual([]);
    expect(onDiscard.mock.calls).toMatchObject([[{ payload: { text: "A" } }, {}]]);
  });
});

test("a partly refused batch keeps only its refused part", async () => {
  const send = () => Promise.reject(new QueueRefusal({ message: "Too late.", payload: ["B"] }));
  await startQueue({ send });

  await enqueue("note", ["A", "B", "C"]);
  await advanceTime();

  expect(getItems()).toMatchObject([{ payload: ["B"], status: "failed" }]);
});

test("after a 401 the items wait for the same user's next sign-in", async () => {
  const { api } = await startQueue({ answer: reply(401, { code: "unauthorized", message: "" }) });
  await enqueueNotes("A");
  api.routes["POST /notes"] = {};

  store.dispatch(signedIn({ token: "other-user", user: buildWorker() }));
  await advanceTime(60_000);
  expect(getItems()).toEqual([]);
  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: "same-user", user }));
  await advanceTime();

  const authorizations = api.getRequests("POST /notes").map(({ headers }) => headers.Authorization);
  expect(authorizations).toEqual([`Bearer token-${user.id}`, "Bearer same-user"]);
});

test("an item that cannot be stored is rejected and never sent", async () => {
  const { getSentTexts } = await startQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await expect(enqueue("note", { text: "A" })).rejects.toThrow("disk full");
  await enqueueNotes("B");

  expect(getSentTexts()).toEqual(["B"]);
});

test("an item over 1 MB is rejected", async () => {
  await startQueue();

  await expect(enqueue("note", { text: "क".repeat(400_000) })).rejects.toMatchObject({
    code: "too_large",
  });
});
