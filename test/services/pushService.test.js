import * as Notifications from "expo-notifications";

import { pushService } from "@/services/pushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const PUSH = { title: "New job", body: "Helper", link: "/jobs/1" };
const notification = {
  request: { content: { title: PUSH.title, body: PUSH.body, data: { link: PUSH.link } } },
};

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("reports the permission %j as %s", async (permission, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(permission);

  expect(await pushService.requestPermission()).toBe(expected);
});

test("registers with the native token and platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "android", data: "fcm-token" });

  expect(await pushService.register()).toEqual({ token: "fcm-token", platform: "android" });
});

test("registers nothing, and does not prompt, without permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await pushService.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("registers nothing on a phone that cannot get a token", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  expect(await pushService.register()).toBeNull();
});

test("creates a channel per category under its translated name", async () => {
  await pushService.configureChannels({ jobs: "काम", chat: "चैट" });

  const calls = Notifications.setNotificationChannelAsync.mock.calls;
  expect(calls.map(([id, { name }]) => [id, name])).toEqual([
    ["jobs", "काम"],
    ["chat", "चैट"],
  ]);
});

test("passes on a received push", () => {
  const listener = jest.fn();
  pushService.onReceive(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(listener).toHaveBeenCalledWith(PUSH);
});

test("passes on a push that is tapped while the app runs", () => {
  const listener = jest.fn();
  pushService.onOpen(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(listener.mock.calls).toEqual([[PUSH]]);
});

test("delivers the push that started the app once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  pushService.onOpen(listener);
  pushService.onOpen(listener);

  expect(listener.mock.calls).toEqual([[PUSH]]);
});
