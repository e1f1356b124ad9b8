import { useEffect } from "react";

import { subscribeToSocket } from "@/api/socket";

/** Calls `listener(payload)` for each `event` from the server. */
export default function useSocketEvent(event, listener) {
  useEffect(() => subscribeToSocket(event, listener), [event, listener]);
}
