import { router } from "expo-router";

const APP_ROUTE = /^\/(?!\/)/;

/** Opens the screen of an alert. A push without an app route opens the notification list. */
export default function openLink(link) {
  router.navigate(APP_ROUTE.test(link) ? link : "/notifications");
}
