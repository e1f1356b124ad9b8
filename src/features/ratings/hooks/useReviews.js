import usePagedQuery from "@/hooks/usePagedQuery";

import ratingsApi from "../api/ratingsApi";

export default function useReviews(userId) {
  return usePagedQuery({
    queryKey: ["ratings", "reviews", userId],
    fetchPage: (cursor) => ratingsApi.listReviews(userId, cursor),
  });
}
