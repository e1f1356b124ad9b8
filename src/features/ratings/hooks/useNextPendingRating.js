import { useQuery } from "@tanstack/react-query";

import ratingsApi from "../api/ratingsApi";

/** The booking whose rating window closes first, and how many wait in all. */
export default function useNextPendingRating() {
  return useQuery({
    queryKey: ["ratings", "nextPending"],
    queryFn: () => ratingsApi.listPendingRatings({ limit: 1 }),
  });
}
