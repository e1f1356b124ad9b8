import Constants from "expo-constants";
import { Platform } from "react-native";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

/** Returns the dev API's URL: on the computer that serves this bundle, unless overridden. */
export function getDevApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === "web") {
    // The browser tests share one export between servers on different ports.
    return localStorage.getItem("sahul.dev.apiUrl") ?? `http://${location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
