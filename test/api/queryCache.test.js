import AsyncStorage from "@react-native-async-storage/async-storage";

import { QUERY_CACHE_KEY } from "@/api/queryCache";
import queryClient from "@/api/queryClient";
import { signedOut } from "@/redux/sessionSlice";
import store from "@/redux/store";

import startSession from "../support/startSession";
import { buildSeeker, buildWorker } from "../support/users";

const user = buildWorker();
const JOB = { siteName: "Riverside Towers" };
const waitForThrottledWrite = () => jest.advanceTimersByTimeAsync(3_000);

async function cacheJob() {
  await startSession({ user });
  queryClient.setQueryData(["jobs", "1"], JOB);
  await waitForThrottledWrite();
}

test("cached data survives a restart", async () => {
  await cacheJob();

  await startSession({ user });

  expect(queryClient.getQueryData(["jobs", "1"])).toEqual(JOB);
});

test("data whose refresh failed is still restored as content", async () => {
  await cacheJob();
  const queryFn = () => Promise.reject(new Error("HTTP 500"));
  await queryClient.prefetchQuery({ queryKey: ["jobs", "1"], queryFn, staleTime: 0 });
  await waitForThrottledWrite();

  await startSession({ user });

  expect(queryClient.getQueryState(["jobs", "1"])).toMatchObject({ status: "success", data: JOB });
});

test("another user never gets the cache", async () => {
  await cacheJob();

  await startSession({ user: buildSeeker() });

  expect(queryClient.getQueryData(["jobs", "1"])).toBeUndefined();
});

test("sign-out erases the cache, including a write that is still throttled", async () => {
  await cacheJob();
  queryClient.setQueryData(["jobs", "2"], JOB);
  await jest.advanceTimersByTimeAsync(1);
  queryClient.setQueryData(["jobs", "3"], JOB);

  store.dispatch(signedOut());
  await waitForThrottledWrite();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(String(await AsyncStorage.getItem(QUERY_CACHE_KEY))).not.toContain(JOB.siteName);
});

test("the stored cache stays under 1 MB by dropping the oldest queries", async () => {
  await startSession({ user });
  for (let index = 0; index < 10; index++) {
    // Three bytes a character.
    queryClient.setQueryData(["threads", index], "क".repeat(100_000));
    await jest.advanceTimersByTimeAsync(1);
  }
  await waitForThrottledWrite();
  expect(Buffer.byteLength(await AsyncStorage.getItem(QUERY_CACHE_KEY))).toBeLessThan(1_000_000);

  await startSession({ user });

  const restoredIndexes = queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[1]);
  expect(restoredIndexes.sort()).toEqual([7, 8, 9]);
});

test("a corrupt cache does not stop the app from starting", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  await AsyncStorage.setItem(QUERY_CACHE_KEY, "{");

  await startSession({ user });

  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
});
