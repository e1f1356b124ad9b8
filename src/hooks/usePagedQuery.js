import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

/**
 * Pages through a `{ items, nextCursor }` list. `fetchPage(cursor)` gets undefined for the first
 * page. Returns the `useInfiniteQuery` result plus `items` (every loaded page) and `loadMore`.
 */
export default function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    // A null first cursor survives the JSON round trip of the persisted cache.
    initialPageParam: null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}
