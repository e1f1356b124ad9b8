import { useLayoutEffect } from "react";

import queryClient from "@/api/queryClient";
import { SCHEDULE_KEY } from "@/features/attendance";
import { UNREAD_COUNTS_KEY } from "@/features/notifications";
import { getUserSyncOptions } from "@/features/profile";
import { NEXT_PENDING_RATING_KEY } from "@/features/ratings";
import useSession from "@/hooks/useSession";

import homeApi from "../api/homeApi";
import { PENDING_PAYMENTS_KEY } from "@/features/payments";

function prefetchHome(userId) {
  let request = null;

  const selectField = (name) => async () => {
    request ??= homeApi.getHome().finally(() => (request = null));
    return (await request)[name];
  };

  [
    getUserSyncOptions(userId, selectField("user")),
    { queryKey: SCHEDULE_KEY, queryFn: selectField("schedule") },
    { queryKey: UNREAD_COUNTS_KEY, queryFn: selectField("unreadCounts") },
    { queryKey: NEXT_PENDING_RATING_KEY, queryFn: selectField("pendingRatings") },
    { queryKey: PENDING_PAYMENTS_KEY, queryFn: selectField("pendingPayments") },
  ].forEach((options) => queryClient.prefetchQuery(options));
}

/** Loads a worker's start-up queries with one request. Later each refetches by itself. */
export default function useHomePrefetch() {
  const { userId, stage } = useSession();

  // A layout effect, so that these fetches are in flight before any `useQuery` starts its own.
  useLayoutEffect(() => {
    if (stage === "worker") prefetchHome(userId);
  }, [stage, userId]);
}
