import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const DURATION_MS = { success: 3500, info: 4500, error: 6000 };
const ACTION_DURATION_MS = 10_000;

/** `type` is "success", "info" or "error". `action` ({ label, onPress }) adds a button. */
export function showToast(message, { type = "success", action } = {}) {
  const visibilityTime = action ? ACTION_DURATION_MS : DURATION_MS[type];
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}
