import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../fakes/services";
import { reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import getSocketServer from "../../support/socketServer";
import { buildWorker } from "../../support/users";

const user = buildWorker();
const SETTINGS_PATH = "/settings/notifications";
const TOKEN_ROUTE = "PUT /me/push-token";
const ALERT = { category: "payments", title: "You were paid", body: "₹800", link: "/queue" };

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(1);
  await advanceTime(1);
}

test("the phone asks for permission only after the explanation, then the token is sent", async () => {
  const { api, services } = await renderApp(SETTINGS_PATH, { user, routes: { [TOKEN_ROUTE]: "" } });
  expect(services.push.requestPermission).not.toHaveBeenCalled();

  await pressButton("Turn on");

  expect(api.getRequests(TOKEN_ROUTE)[0].body).toEqual(await services.push.register());
  expect(screen.queryByText("Get alerts on this phone")).toBeNull();
});

test("an unchanged token is not sent again on the same day", async () => {
  jest.useFakeTimers({ now: new Date("2027-03-01T04:00:00Z") });
  const options = { user, routes: { [TOKEN_ROUTE]: "" } };
  const first = await renderApp(SETTINGS_PATH, options);
  await pressButton("Turn on");
  await advanceTime(3_000);
  first.unmount();

  const { api, services } = await renderApp(SETTINGS_PATH, options);

  expect(services.push.register).toHaveBeenCalled();
  expect(api.getRequests(TOKEN_ROUTE)).toEqual([]);
});

test("a blocked permission leads to Settings", async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue("blocked");
  await renderApp(SETTINGS_PATH, { user, services });

  await pressButton("Open Settings");

  expect(services.openSettings).toHaveBeenCalled();
});

test("channels are named in the user's language", async () => {
  const { services } = await renderApp(SETTINGS_PATH, { user, language: "hi" });

  expect(services.push.configureChannels).toHaveBeenLastCalledWith(
    expect.objectContaining({ payments: "भुगतान" }),
  );
});

test("the push that starts the app opens its screen", async () => {
  const services = createFakeServices();
  services.push.onOpen.mockImplementationOnce((listener) => {
    listener(ALERT);
    return () => undefined;
  });

  const { getPathname } = await renderApp("/", { user, services });

  expect(getPathname()).toBe("/queue");
});

test.each([null, "https://example.com", "//example.com"])(
  "a push with the link %s opens the list",
  async (link) => {
    const { services, getPathname } = await renderApp(SETTINGS_PATH, { user });

    await act(async () => services.push.emitOpen({ ...ALERT, link }));

    expect(getPathname()).toBe("/notifications");
  },
);

test("a live alert is announced and opens its screen", async () => {
  const { getPathname } = await renderApp(SETTINGS_PATH, { user });
  const server = getSocketServer();
  await server.accept();

  await server.emit("notification:new", ALERT);
  await pressButton("Open");

  expect(getPathname()).toBe("/queue");
});

test("a live alert of a receipt is not announced over its own payment", async () => {
  await renderApp("/payments/p1", {
    user,
    routes: { "GET /payments/p1": () => new Promise(() => {}) },
  });
  const server = getSocketServer();
  await server.accept();

  await server.emit("notification:new", { ...ALERT, link: "/receipts/p1" });

  expect(screen.queryByText(/You were paid/)).toBeNull();
});

test("a live alert of a muted category is not announced", async () => {
  await renderApp(SETTINGS_PATH, { user: buildWorker({ mutedCategories: ["payments"] }) });
  const server = getSocketServer();
  await server.accept();

  await server.emit("notification:new", ALERT);

  expect(screen.queryByText(/You were paid/)).toBeNull();
});

test("a switch that the server refuses goes back, with the reason", async () => {
  const routes = { "PATCH /me": reply(503, { code: "busy", message: "Sahul is busy." }) };
  await renderApp(SETTINGS_PATH, { user, routes });

  fireEvent.press(screen.getByRole("switch", { name: "Payments" }));
  await advanceTime(1);

  expect(screen.getByText("Sahul is busy.")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Payments" })).toBeChecked();
});
