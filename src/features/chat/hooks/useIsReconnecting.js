import { useSyncExternalStore } from "react";

import { isSocketConnected, subscribeToConnection } from "@/api/socket";
import useIsOnline from "@/hooks/useIsOnline";
import useIsProlonged from "@/hooks/useIsProlonged";

/** True while the server is reachable but the socket has been down for more than a moment. */
export default function useIsReconnecting() {
  const isOnline = useIsOnline();
  const isConnected = useSyncExternalStore(subscribeToConnection, isSocketConnected);
  return useIsProlonged(isOnline && !isConnected);
}
