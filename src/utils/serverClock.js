const listeners = new Set();
let offsetMs = 0;

/** Sets the clock from a response's `Date` header. A missing or malformed one changes nothing. */
export function synchronizeClock(dateHeader) {
  const serverTime = Date.parse(dateHeader);
  if (Number.isNaN(serverTime)) return;
  offsetMs = serverTime - Date.now();
  listeners.forEach((listener) => listener());
}

/** Calls `listener` after each synchronization. Returns the unsubscribe function. */
export function subscribeToClock(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Converts an instant on the phone's clock, by default the present, to epoch milliseconds on the
 * server's. The two are taken as equal until the first response since start-up.
 */
export function getServerTime(deviceTime = Date.now()) {
  return new Date(deviceTime).getTime() + offsetMs;
}
