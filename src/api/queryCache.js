import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { selectUserId } from "@/redux/sessionSlice";
import store, { watchStore } from "@/redux/store";

import queryClient, { CACHE_MAX_AGE_MS } from "./queryClient";
import { getByteLength, MAX_STORED_BYTES } from "./storageLimit";

export const QUERY_CACHE_KEY = "queryCache";
// Increase when a cached response changes shape, so that old caches are discarded.
const CACHE_VERSION = 1;
const MAX_STORED_PAGES = 3;
const ENVELOPE_BYTES = 1_000;

let entriesByHash = new Map();

function toStoredQuery({ promise, ...query }) {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: data?.pageParams
        ? {
            pages: data.pages.slice(0, MAX_STORED_PAGES),
            pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
          }
        : data,
      // A failed refetch keeps its data, which is restored as content. It is refetched on first use.
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

// Every change saves the whole cache, on the thread that handles taps, so the JSON is reused.
function serializeQuery(query) {
  const { data, dataUpdatedAt } = query.state;
  const previous = entriesByHash.get(query.queryHash);
  if (previous?.data === data && previous.dataUpdatedAt === dataUpdatedAt) return previous;
  const json = JSON.stringify(toStoredQuery(query));
  return { data, dataUpdatedAt, json, byteLength: getByteLength(json) + ",".length };
}

/** Serializes the most recently updated queries that fit in `MAX_STORED_BYTES`. */
export function serializeCache({ buster, timestamp, clientState }) {
  entriesByHash = new Map(
    clientState.queries.map((query) => [query.queryHash, serializeQuery(query)]),
  );
  let remainingBytes = MAX_STORED_BYTES - ENVELOPE_BYTES;
  const queries = [...entriesByHash.values()]
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)
    .filter(({ byteLength }) => {
      if (byteLength > remainingBytes) return false;
      remainingBytes -= byteLength;
      return true;
    })
    .map(({ json }) => json);
  const clientStateJson = `{"mutations":[],"queries":[${queries.join(",")}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${clientStateJson}}`;
}

/**
 * Restores the signed-in user's cached queries, saves later changes, and clears them when the user
 * changes. Resolves to the stop function.
 */
export async function startQueryCache() {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  });
  const getOptions = (userId) => ({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: `${CACHE_VERSION}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });

  const initialOptions = getOptions(selectUserId(store.getState()));
  // An unreadable cache is removed by the library, and the app starts without it.
  await persistQueryClientRestore(initialOptions).catch(() => undefined);
  let stopSaving = persistQueryClientSubscribe(initialOptions);

  const stopWatching = watchStore(selectUserId, (userId) => {
    // Clear while still subscribed, so that a throttled write saves the empty cache.
    queryClient.clear();
    stopSaving();
    persister.removeClient();
    stopSaving = persistQueryClientSubscribe(getOptions(userId));
  });

  return () => {
    stopWatching();
    stopSaving();
  };
}
