import { useLayoutEffect } from "react";

import { useServices } from "@/services/ServicesContext";

import { startQueueReplay } from "../lib/userQueue";

/** Replays the signed-in user's queue with `handlers`, a map from item type to handler. */
export default function useQueueReplay(handlers) {
  const services = useServices();
  // A layout effect, so that the queue exists before any screen's effect can enqueue.
  useLayoutEffect(() => startQueueReplay({ handlers, services }), [handlers, services]);
}
