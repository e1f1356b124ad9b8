import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const PROBE_DELAYS_MS = [1_000, 2_000, 4_000, 8_000];

let monitor = null;

/**
 * Probes the server and sets `onlineManager` from the result, so that a phone with a signal but no
 * route to the server counts as offline. Repeats with backoff until a probe succeeds.
 */
export async function checkReachability() {
  const current = monitor;
  if (!current || current.isProbing) return;
  clearTimeout(current.timer);
  current.isProbing = true;
  const isReachable = await current.probeServer().then(
    () => true,
    () => false,
  );
  current.isProbing = false;
  if (current !== monitor) return;

  onlineManager.setOnline(isReachable);
  if (isReachable) {
    current.failureCount = 0;
    return;
  }
  const delay = PROBE_DELAYS_MS[current.failureCount++] ?? PROBE_DELAYS_MS.at(-1);
  current.timer = setTimeout(checkReachability, delay);
}

/**
 * Feeds TanStack Query's online and focus managers. `probeServer` resolves when the server answers.
 * Returns the stop function.
 */
export function startConnectivityMonitor(probeServer) {
  const current = { probeServer, isProbing: false, failureCount: 0, timer: null };
  monitor = current;
  // This module is the only source of the online state.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  // NetInfo would otherwise poll a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    if (!onlineManager.isOnline()) checkReachability();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active" && !onlineManager.isOnline()) checkReachability();
  });

  return () => {
    monitor = null;
    clearTimeout(current.timer);
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
