import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

/** Returns false without a network, and also when the server cannot be reached. */
export default function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
