import { useEffect } from "react";

/** Fetches further pages of the paged `query`, without scrolling, for as long as `isEnabled`. */
export default function useAutoLoadMore(query, isEnabled) {
  const { hasNextPage, isFetching, isError, fetchNextPage, items } = query;
  const shouldLoad = isEnabled && hasNextPage && !isFetching && !isError;

  // A fast response can skip the `isFetching` render, so a longer list also triggers the effect.
  useEffect(() => {
    if (shouldLoad) fetchNextPage();
  }, [shouldLoad, fetchNextPage, items.length]);
}
