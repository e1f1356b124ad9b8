import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { signedIn, signedOut } from "@/redux/sessionSlice";
import store from "@/redux/store";

import renderApp, { advanceTime } from "../support/renderApp";
import { buildNewUser, buildSeeker, buildWorker } from "../support/users";

async function dispatchAndSettle(action) {
  await act(async () => store.dispatch(action));
  await advanceTime(10);
  await advanceTime(10);
}

test.each([
  ["nobody", "/", "/phone", null],
  ["a new user", "/", "/onboarding/role", buildNewUser()],
  ["a worker", "/", "/worker/home", buildWorker()],
  ["a seeker", "/", "/seeker/dashboard", buildSeeker()],
  ["an agent", "/", "/agent", buildNewUser({ role: "agent" })],
  ["nobody", "/worker/home", "/phone", null],
  ["a new user", "/profile", "/onboarding/role", buildNewUser()],
  ["a seeker", "/worker/home", "/seeker/dashboard", buildSeeker()],
  ["a worker", "/phone", "/worker/home", buildWorker()],
])("with %s signed in, %s opens %s", async (description, url, expectedPathname, user) => {
  const { getPathname } = await renderApp(url, { user });

  expect(getPathname()).toBe(expectedPathname);
});

test("a link opened while signed out resumes after sign-in", async () => {
  const { getPathname } = await renderApp("/profile", { routes: { "GET /me": buildWorker() } });

  await dispatchAndSettle(signedIn({ token: "token", user: buildWorker() }));

  expect(getPathname()).toBe("/profile");
});

test("the screen that was open at sign-out is not reopened for the next user", async () => {
  const { getPathname } = await renderApp("/profile", { user: buildWorker() });

  await dispatchAndSettle(signedOut());
  expect(router.canGoBack()).toBe(false);
  await dispatchAndSettle(signedIn({ token: "token", user: buildSeeker() }));

  expect(getPathname()).toBe("/seeker/dashboard");
});

test("an unknown link offers the way home", async () => {
  const { getPathname } = await renderApp("/no-such-page", { user: buildWorker() });

  fireEvent.press(screen.getByRole("button", { name: "Go to Home" }));
  await advanceTime(10);

  expect(getPathname()).toBe("/worker/home");
});
