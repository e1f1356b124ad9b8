import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import { queueChanged } from "@/redux/queueSlice";
import { selectUserId } from "@/redux/sessionSlice";
import store, { watchStore } from "@/redux/store";

import createQueue from "./createQueue";
import createQueueStorage from "./queueStorage";

let queue = null;
let context = null;

/** Keeps the signed-in user's queue running. Returns the stop function. */
export function startQueueReplay({ handlers, services }) {
  context = { handlers, services };

  function openQueue(userId) {
    queue?.stop();
    queue =
      userId &&
      createQueue({
        storage: createQueueStorage(AsyncStorage, userId),
        send: (item) => handlers[item.type].send(item, services),
        isOnline: () => onlineManager.isOnline(),
        onChange: (items) => store.dispatch(queueChanged(items)),
      });
  }

  openQueue(selectUserId(store.getState()));
  // A store subscription runs inside the dispatch, so no item is sent with another user's token.
  const stopWatchingUser = watchStore(selectUserId, openQueue);
  const stopWatchingOnline = onlineManager.subscribe((isOnline) => isOnline && flushQueue());

  return () => {
    stopWatchingUser();
    stopWatchingOnline();
    openQueue(null);
  };
}

/** Stores an item and sends it in turn. Resolves to the item once it is stored. */
export function enqueue(type, payload) {
  return queue.enqueue(type, payload);
}

/** Skips the current backoff, for example when the socket has reconnected. */
export function flushQueue() {
  queue?.flush();
}

export function retryQueueItem(id) {
  return queue.retry(id);
}

export async function discardQueueItem(id) {
  const item = await queue.discard(id);
  if (item) await context.handlers[item.type].onDiscard?.(item, context.services);
}

/** Returns `{ icon, title }` for the list of unsent items. */
export function describeQueueItem(item, t) {
  return context.handlers[item.type].describe(item, t);
}
