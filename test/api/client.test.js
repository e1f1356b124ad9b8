import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

import client from "@/api/client";
import { selectUserId, signedIn } from "@/redux/sessionSlice";
import store from "@/redux/store";

import { failWithTimeout, reply } from "../support/mockApi";
import startSession from "../support/startSession";
import { buildSeeker, buildWorker } from "../support/users";

const user = buildWorker();
const UNAUTHORIZED = reply(401, { code: "unauthorized", message: "Please sign in." });
const getRejection = () => client.get("/jobs").catch((error) => error);

test("a request carries the token, the language and a 15 s timeout", async () => {
  const { api } = await startSession({ user, language: "hi", routes: { "GET /jobs": {} } });

  await client.get("/jobs");

  const [{ headers, config }] = api.getRequests("GET /jobs");
  expect(headers).toMatchObject({
    Authorization: `Bearer token-${user.id}`,
    "Accept-Language": "hi",
  });
  expect(config.timeout).toBe(15_000);
});

test("a refusal keeps the server's code, message and fields", async () => {
  const body = { code: "invalid", message: "Check the form.", fields: { slots: "Too many." } };
  await startSession({ user, routes: { "GET /jobs": reply(422, body) } });

  expect(await getRejection()).toMatchObject({ ...body, status: 422, isRetryable: false });
});

test("a proxy's error page becomes a readable, retryable error", async () => {
  await startSession({ user, routes: { "GET /jobs": reply(502, "<html>Bad Gateway</html>") } });

  expect(await getRejection()).toMatchObject({
    message: "Something went wrong. Please try again.",
    isRetryable: true,
  });
});

test("a 401 clears the session and the stored token", async () => {
  const { services } = await startSession({ user, routes: { "GET /jobs": UNAUTHORIZED } });

  await getRejection();

  expect(selectUserId(store.getState())).toBeNull();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test("a late 401 for an earlier session leaves the new session alone", async () => {
  const nextUser = buildSeeker();
  function answerAfterNextSignIn() {
    store.dispatch(signedIn({ token: "next-token", user: nextUser }));
    return UNAUTHORIZED;
  }
  await startSession({ user, routes: { "GET /jobs": answerAfterNextSignIn } });

  await getRejection();

  expect(selectUserId(store.getState())).toBe(nextUser.id);
});

test("one slow request is a timeout, not an outage", async () => {
  await startSession({ user, routes: { "GET /jobs": failWithTimeout } });

  expect(await getRejection()).toMatchObject({ isTimeout: true, isNetworkError: true });
  await jest.advanceTimersByTimeAsync(1);
  expect(onlineManager.isOnline()).toBe(true);
});

test("an unreachable server counts as offline until a probe succeeds", async () => {
  const { api } = await startSession({ user });
  api.isReachable = false;
  await getRejection();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(8_000);

  expect(onlineManager.isOnline()).toBe(true);
});

test("losing the network counts as offline at once", async () => {
  await startSession({ user });
  const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;

  notifyNetworkChange({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});
