import uuid from "react-native-uuid";

import ApiError from "@/api/ApiError";
import { getServerTime } from "@/utils/serverClock";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * @typedef {object} QueueItem
 * @property {string} id A UUID, stable across retries and restarts.
 * @property {string} type
 * @property {any} payload
 * @property {string} createdAt An ISO timestamp.
 * @property {number} sequence The position in the replay order.
 * @property {"queued" | "sending" | "failed"} status
 * @property {{ code: string, message: string } | null} error Why a failed item was refused.
 */

/**
 * A durable queue that sends one item at a time, in order, at least once. An item is stored before
 * it is sent and removed only after `send` resolves, so `send` must be idempotent.
 */
export default function createQueue({ storage, send, isOnline, onChange }) {
  /** @type {QueueItem[]} */
  let items = [];
  let isStopped = false;
  let isSending = false;
  let retryCount = 0;
  let retryTimer = null;
  let lastOperation = storage.readItems().then(setItems);

  function setItems(nextItems) {
    items = nextItems;
    if (!isStopped) onChange(items);
  }

  function replaceItem(nextItem) {
    setItems(items.map((item) => (item.id === nextItem.id ? nextItem : item)));
  }

  /** Runs operations one at a time, so that memory and storage change in the same order. */
  function runExclusive(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function saveItem(item) {
    await storage.writeItem(item);
    replaceItem(item);
  }

  async function removeItem(id) {
    await storage.removeItem(id);
    setItems(items.filter((item) => item.id !== id));
  }

  function takeNextItem() {
    if (isStopped || isSending || retryTimer !== null || !isOnline()) return;
    const item = items.find(({ status }) => status === "queued");
    if (!item) return;
    isSending = true;
    replaceItem({ ...item, status: "sending" });
    deliverItem(item);
  }

  const sendNextItem = () => runExclusive(takeNextItem);

  async function sendAndRecord(item) {
    try {
      await send(item);
    } catch (thrown) {
      const error = ApiError.from(thrown);
      // After a 401 the item waits for this user's next sign-in.
      if (isStopped || error.isRetryable || error.status === 401) throw error;
      const { code, message, fields, payload = item.payload } = error;
      const reason = { code, message: Object.values(fields)[0] ?? message };
      return runExclusive(() => saveItem({ ...item, payload, status: "failed", error: reason }));
    }
    return runExclusive(() => removeItem(item.id));
  }

  async function deliverItem(item) {
    try {
      await sendAndRecord(item);
      retryCount = 0;
    } catch {
      replaceItem(item);
      const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
      if (!isStopped) retryTimer = setTimeout(flush, delay);
    }
    isSending = false;
    sendNextItem();
  }

  /** Sends now, without waiting for the backoff. */
  function flush() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextItem();
  }

  sendNextItem();

  return {
    flush,

    /** Resolves to the item once it is stored; rejects if it could not be. */
    async enqueue(type, payload) {
      const createdAt = new Date(getServerTime()).toISOString();
      const item = await runExclusive(async () => {
        const sequence = (items.at(-1)?.sequence ?? 0) + 1;
        const id = uuid.v4();
        const newItem = { id, type, payload, createdAt, sequence, status: "queued", error: null };
        await storage.writeItem(newItem);
        setItems([...items, newItem]);
        return newItem;
      });
      sendNextItem();
      return item;
    },

    async retry(id) {
      await runExclusive(async () => {
        const item = items.find((candidate) => candidate.id === id);
        if (item?.status === "failed") await saveItem({ ...item, status: "queued", error: null });
      });
      flush();
    },

    /** Resolves to the removed item, or to null when it is being sent or already gone. */
    discard(id) {
      return runExclusive(async () => {
        const item = items.find((candidate) => candidate.id === id);
        if (!item || item.status === "sending") return null;
        await removeItem(id);
        return item;
      });
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
