import { partialMatchKey } from "@tanstack/react-query";

import queryClient from "./queryClient";

const COALESCE_MS = 250;

let pendingKeys = [];
let timer;

async function refetchPendingKeys() {
  const queryKeys = pendingKeys;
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

export function cancelScheduledRefetch() {
  clearTimeout(timer);
  pendingKeys = [];
}
