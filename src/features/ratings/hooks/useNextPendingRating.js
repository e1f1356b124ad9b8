import { useQuery } from "@tanstack/react-query";

import ratingsApi from "../api/ratingsApi";

export const NEXT_PENDING_RATING_KEY = ["ratings", "nextPending"];

/** The booking whose rating window closes first, and how many wait in all. */
export default function useNextPendingRating() {
  return useQuery({
    queryKey: NEXT_PENDING_RATING_KEY,
    queryFn: () => ratingsApi.listPendingRatings({ limit: 1 }),
  });
}
