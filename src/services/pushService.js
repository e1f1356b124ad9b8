import * as Notifications from "expo-notifications";

/**
 * @typedef {{ title: string | null, body: string | null, link: string | null }} Push
 * @typedef {"granted" | "undetermined" | "blocked"} PushPermission
 *
 * @typedef {object} PushService
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {(namesByCategory: Record<string, string>) => Promise<void>} configureChannels
 * @property {() => Promise<{ token: string, platform: string } | null>} register
 * @property {(listener: (push: Push) => void) => () => void} onReceive
 * @property {(listener: (push: Push) => void) => () => void} onOpen
 */

function toPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "blocked";
}

function toPush(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, link: data?.link ?? null };
}

async function getPermission() {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** The channel id is the category, which the server sends as `channel_id`. iOS has no channels. */
async function configureChannels(namesByCategory) {
  await Promise.all(
    Object.entries(namesByCategory).map(([category, name]) =>
      Notifications.setNotificationChannelAsync(category, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

async function register() {
  if ((await getPermission()) !== "granted") return null;
  try {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  } catch {
    // No network, Play services or Firebase file. Alerts still arrive in the app's own list.
    return null;
  }
}

function onReceive(listener) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(toPush(notification)),
  );
  return () => subscription.remove();
}

function onOpen(listener) {
  function handleResponse(response) {
    // Otherwise the next subscriber would open the same push again.
    Notifications.clearLastNotificationResponse();
    listener(toPush(response.notification));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** @type {PushService} */
export const pushService = {
  getPermission,
  requestPermission,
  configureChannels,
  register,
  onReceive,
  onOpen,
};
