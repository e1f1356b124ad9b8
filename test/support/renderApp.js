import { act, renderRouter } from "expo-router/testing-library";

import { checkReachability } from "@/api/connectivity";
import queryClient from "@/api/queryClient";
import AppProviders from "@/AppProviders";

import { createFakeServices } from "../fakes/services";
import { mockApi } from "./mockApi";
import { storeSession } from "./startSession";

// Sockets are outside the axios adapter. A test of socket behaviour mocks this module itself.
jest.mock("socket.io-client", () => {
  const actual = jest.requireActual("socket.io-client");
  function io(url, options) {
    const socket = actual.io(url, { ...options, autoConnect: false, forceNew: true });
    socket.connect = () => socket;
    return socket;
  }
  return { ...actual, io: jest.fn(io) };
});

const HOME_FIELDS = [
  ["user", "GET /me", null],
  ["unreadCounts", "GET /notifications/counts", { notifications: 0, messages: 0 }],
  ["schedule", "GET /me/schedule", { bookings: [], todayAttendance: null }],
  ["pendingRatings", "GET /ratings/pending", { items: [], totalCount: 0, nextCursor: null }],
  ["pendingPayments", "GET /payments", { items: [], nextCursor: null }],
];

/** Combines the responses of the other routes, as the server does. */
function buildHome(api, request) {
  const entries = HOME_FIELDS.map(([field, route, emptyResponse]) => {
    const handler = api.routes[route] ?? emptyResponse;
    return [field, typeof handler === "function" ? handler(request) : handler];
  });
  return Object.fromEntries(entries);
}

/** Runs the timers and promises of the next `durationMs` of fake time. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Cold-starts the real app at `url` with fake timers, a mocked API and fake services.
 * AsyncStorage keeps its contents within a test, so a second call is a restart.
 *
 * @param {string} url
 * @param {object} [options]
 * @param {object | null} [options.user] The signed-in user; omit to start signed out.
 * @param {object} [options.routes] See `mockApi`.
 * @param {string | null} [options.language] The stored language; null for a fresh install.
 * @param {boolean} [options.isOnline] False starts with the server unreachable.
 */
export default async function renderApp(
  url,
  { user = null, routes, services = createFakeServices(), language = "en", isOnline = true } = {},
) {
  queryClient.clear();
  const api = mockApi({
    "GET /me": user,
    "GET /me/home": (request) => buildHome(api, request),
    ...routes,
  });
  api.isReachable = isOnline;
  await storeSession({ user, language, services });

  const view = renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders apiUrl="http://api.test" services={services}>
        {children}
      </AppProviders>
    ),
  });
  // One pass each for start-up, the guard's redirects and the first requests.
  for (let pass = 0; pass < 4; pass++) await advanceTime(1);

  async function setOnline(isReachable) {
    api.isReachable = isReachable;
    await act(checkReachability);
    await advanceTime(1);
  }

  return { api, services, setOnline, getPathname: view.getPathname, unmount: view.unmount };
}
