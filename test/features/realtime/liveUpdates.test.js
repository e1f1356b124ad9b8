import renderApp, { advanceTime } from "../../support/renderApp";
import getSocketServer from "../../support/socketServer";
import { buildWorker } from "../../support/users";

const LIST_ROUTE = "GET /notifications";
const EMPTY_PAGE = { items: [], nextCursor: null };
const CHANGE = { topics: ["notifications"] };

async function renderConnected() {
  const routes = { [LIST_ROUTE]: EMPTY_PAGE };
  const app = await renderApp("/notifications", { user: buildWorker(), routes });
  const server = getSocketServer();
  await server.accept();
  await advanceTime(1_000);
  return { ...app, server, countRequests: () => app.api.getRequests(LIST_ROUTE).length };
}

test("a burst of changes is one refetch", async () => {
  const { server, countRequests } = await renderConnected();

  for (let count = 0; count < 20; count++) await server.emit("data:changed", CHANGE);
  await advanceTime(1_000);

  expect(countRequests()).toBe(2);
});

test("a change to another topic refetches nothing", async () => {
  const { server, countRequests } = await renderConnected();

  await server.emit("data:changed", { topics: ["payments"] });
  await advanceTime(1_000);

  expect(countRequests()).toBe(1);
});

test("a change during a slow request is fetched after it", async () => {
  const { api, server, countRequests } = await renderConnected();
  api.routes[LIST_ROUTE] = () => new Promise((resolve) => setTimeout(resolve, 5_000, EMPTY_PAGE));
  await server.emit("data:changed", CHANGE);
  await advanceTime(1_000);

  await server.emit("data:changed", CHANGE);
  await advanceTime(1_000);
  expect(countRequests()).toBe(2);

  await advanceTime(5_000);
  expect(countRequests()).toBe(3);
});

test("a reconnect fetches what was missed", async () => {
  const { server, countRequests } = await renderConnected();

  await server.disconnect();
  await server.accept();
  await advanceTime(1_000);

  expect(countRequests()).toBe(2);
});

test.each([
  [401, "/phone"],
  [503, "/notifications"],
])("after a handshake refused with %i the app is at %s", async (status, pathname) => {
  const { server, getPathname } = await renderConnected();

  await server.disconnect();
  await server.refuse(status);
  for (let pass = 0; pass < 4; pass++) await advanceTime(1);

  expect(getPathname()).toBe(pathname);
});
