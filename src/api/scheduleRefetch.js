import { partialMatchKey } from "@tanstack/react-query";

import queryClient from "./queryClient";

const COALESCE_MS = 250;
const DEBOUNCE_MS = 3_000;

let pendingKeys = [];
let timer;
let debouncedTopics = new Set();
let debounceTimer;

async function refetchPendingKeys() {
  const queryKeys = pendingKeys.filter(([topic]) => !debouncedTopics.has(topic));
  pendingKeys = [];
  const predicate = ({ queryKey }) => queryKeys.some((key) => partialMatchKey(queryKey, key));
  // A request in flight may predate the change. It is awaited rather than cancelled, because on a
  // slow network a stream of events would cancel every request.
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ predicate, fetchStatus: "fetching" }, options);
  await queryClient.invalidateQueries({ predicate }, options);
}

/** Refetches the queries under each of `queryKeys`, once for a whole burst of calls. */
export default function scheduleRefetch(...queryKeys) {
  if (pendingKeys.length === 0) timer = setTimeout(refetchPendingKeys, COALESCE_MS);
  pendingKeys.push(...queryKeys);
}

/**
 * Marks `topics` as stale and refetches them once the calls have paused for `DEBOUNCE_MS`. Until
 * then `scheduleRefetch` skips them, since the socket reports each of the user's own writes too.
 */
export function debounceRefetch(topics) {
  debouncedTopics = new Set([...debouncedTopics, ...topics]);
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.includes(queryKey[0]),
    refetchType: "none",
  });
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(() => {
    scheduleRefetch(...[...debouncedTopics].map((topic) => [topic]));
    debouncedTopics.clear();
  }, DEBOUNCE_MS);
}

export function cancelScheduledRefetch() {
  clearTimeout(timer);
  clearTimeout(debounceTimer);
  debouncedTopics.clear();
  pendingKeys = [];
}
