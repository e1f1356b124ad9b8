import { QueryClient } from "@tanstack/react-query";

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      // A query that is garbage-collected also leaves the persisted cache.
      gcTime: CACHE_MAX_AGE_MS,
      // After a timeout the user has waited 15 s and gets a Retry button instead.
      retry: (failureCount, error) => failureCount < 1 && error.isRetryable && !error.isTimeout,
    },
    // TanStack Query would otherwise hold an offline mutation and send it on reconnect.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches the queries whose key starts with one of `topics`; resolves when they have settled. */
export function invalidateTopics(topics) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.includes(queryKey[0]),
  });
}

export default queryClient;
