import { useEffect, useRef } from "react";
import { useDispatch } from "react-redux";

import scheduleRefetch, { cancelScheduledRefetch } from "@/api/scheduleRefetch";
import { openSocket } from "@/api/socket";
import { flushQueue } from "@/features/queue";
import useIsOnline from "@/hooks/useIsOnline";
import useSession from "@/hooks/useSession";
import useSocketEvent from "@/hooks/useSocketEvent";
import { signedOut } from "@/redux/sessionSlice";

const ALL_QUERIES = [];

function refetchTopics({ topics }) {
  scheduleRefetch(...topics.map((topic) => [topic]));
}

function refetchProgress() {
  refetchTopics({ topics: ["sites", "dashboard", "bookings", "seekers"] });
}

function refetchAvailability() {
  refetchTopics({ topics: ["dashboard", "workers", "applications"] });
}

/** Holds the socket open while online, and refetches what its events say has changed. */
export default function useLiveUpdates() {
  const dispatch = useDispatch();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const wasInterrupted = useRef(false);

  useSocketEvent("data:changed", refetchTopics);
  useSocketEvent("progress:new", refetchProgress);
  useSocketEvent("availability:changed", refetchAvailability);
  useEffect(() => cancelScheduledRefetch, []);

  useEffect(() => {
    if (!isOnline) {
      wasInterrupted.current = true;
      return undefined;
    }
    return openSocket(token, {
      onConnect() {
        // At start-up most data is moments old, but a chat must not miss even one message.
        scheduleRefetch(wasInterrupted.current ? ALL_QUERIES : ["threads"]);
        flushQueue();
      },
      onInterrupt() {
        wasInterrupted.current = true;
      },
      onUnauthorized: () => dispatch(signedOut()),
    });
  }, [dispatch, isOnline, token]);
}
