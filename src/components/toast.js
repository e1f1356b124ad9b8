import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const DURATION_MS = { success: 3500, info: 4500, error: 6000 };

/** `type` is "success", "info" or "error". */
export function showToast(message, { type = "success" } = {}) {
  Toast.show({ type, text1: message, visibilityTime: DURATION_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
