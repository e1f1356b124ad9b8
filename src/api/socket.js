import { io } from "socket.io-client";

import client from "./client";
import ApiError from "./ApiError";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;
const CONNECTION_EVENT = Symbol("connection");

const subscriptions = new Set();
let socket = null;

function dispatchEvent(event, payload) {
  subscriptions.forEach((subscription) => {
    if (subscription.event === event) subscription.listener(payload);
  });
}

/** Calls `listener(payload)` for `event` on the current and any later socket. Returns unsubscribe. */
export function subscribeToSocket(event, listener) {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

/** Calls `listener` when `isSocketConnected()` changes. Returns unsubscribe. */
export function subscribeToConnection(listener) {
  return subscribeToSocket(CONNECTION_EVENT, listener);
}

/** Keeps a socket connected with `token` until the returned function is called. */
export function openSocket(token, { onConnect, onInterrupt, onUnauthorized }) {
  const { origin, pathname } = new URL(client.getUri({ url: "/socket.io" }));
  const current = io(origin, {
    path: pathname,
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer;

  current.onAny(dispatchEvent);
  current.on("connect", onConnect);
  for (const event of ["connect", "disconnect"]) {
    current.on(event, () => dispatchEvent(CONNECTION_EVENT));
  }
  // Socket.IO reconnects by itself only while `active`, which a server's refusal or disconnect ends.
  current.on("disconnect", (reason) => {
    onInterrupt();
    if (reason === "io server disconnect") current.connect();
  });
  current.on("connect_error", (error) => {
    onInterrupt();
    if (error.data?.status === 401) {
      onUnauthorized();
    } else if (!current.active) {
      retryTimer = setTimeout(() => current.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  });
  socket = current;

  return () => {
    clearTimeout(retryTimer);
    current.disconnect();
    socket = null;
  };
}

export function isSocketConnected() {
  return Boolean(socket?.connected);
}

/** Emits on the connected socket. Resolves to the acknowledgement, or rejects with an `ApiError`. */
export async function requestOverSocket(event, payload) {
  const response = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      throw ApiError.createTimeout();
    });
  if (response.error) throw new ApiError(response.error);
  return response;
}
