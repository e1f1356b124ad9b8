import renderApp from "../support/renderApp";
import { buildSeeker, buildWorker } from "../support/users";

test("a worker starts on Home", async () => {
  const { getPathname } = await renderApp("/", { user: buildWorker() });

  expect(getPathname()).toBe("/worker/home");
});

test("a seeker who opens a worker's screen lands on the dashboard", async () => {
  const { getPathname } = await renderApp("/worker/home", { user: buildSeeker() });

  expect(getPathname()).toBe("/seeker/dashboard");
});
