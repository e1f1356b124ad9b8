import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "@/utils/dates";

const POLL_INTERVAL_MS = 60_000;

function subscribe(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date in India, also for a screen that stayed open overnight. */
export default function useToday() {
  return useSyncExternalStore(subscribe, getToday);
}
