import useAutoLoadMore from "@/hooks/useAutoLoadMore";
import usePagedQuery from "@/hooks/usePagedQuery";

import ratingsApi from "../api/ratingsApi";
import { MAX_CREW_SIZE } from "../lib/constants";

const PAGE_SIZE = 100;

/** Loads a whole crew without scrolling, so that "the same for everyone" reaches all of it. */
export default function usePendingRatings() {
  const query = usePagedQuery({
    queryKey: ["ratings", "pending"],
    fetchPage: (cursor) => ratingsApi.listPendingRatings({ cursor, limit: PAGE_SIZE }),
  });
  useAutoLoadMore(query, query.items.length < MAX_CREW_SIZE);
  return query;
}
