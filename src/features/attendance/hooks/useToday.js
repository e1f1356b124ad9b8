import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "@/utils/dates";
import { subscribeToClock } from "@/utils/serverClock";

const POLL_INTERVAL_MS = 60_000;

function subscribe(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  const unsubscribeFromClock = subscribeToClock(listener);
  return () => {
    unsubscribeFromClock();
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date in India, also for a screen that stayed open overnight. */
export default function useToday() {
  return useSyncExternalStore(subscribe, getToday);
}
