import { useQuery } from "@tanstack/react-query";

import ratingsApi from "../api/ratingsApi";

export default function useRatingSummary(userId) {
  return useQuery({
    queryKey: ["ratings", "summary", userId],
    queryFn: () => ratingsApi.getRatingSummary(userId),
  });
}
