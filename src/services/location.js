import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import DeviceError from "./DeviceError";
import { assertGranted } from "./permissions";
import withTimeout from "./withTimeout";

export const FIX_TIMEOUT_MS = 15_000;

export function toFix({ coords, mocked, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    isMocked: mocked === true,
    capturedAt: new Date(timestamp).toISOString(),
  };
}

async function requestPosition() {
  try {
    return await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
      // Android takes this as the maximum age of a cached fix.
      timeInterval: 0,
      // Declining Google's "location accuracy" dialog would fail a request that GPS alone answers.
      mayShowUserSettingsDialog: false,
    });
  } catch {
    // The phone gave up on finding a position before our own timeout did.
    throw new DeviceError("timeout");
  }
}

async function getCurrentFix() {
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new DeviceError("disabled");
  }
  assertGranted(await Location.requestForegroundPermissionsAsync());
  return toFix(await withTimeout(requestPosition(), FIX_TIMEOUT_MS, new DeviceError("timeout")));
}

/** Opens the page on which the failure `code` is fixed. iOS only links to the app's own page. */
function openSettings(code) {
  return code === "disabled" && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}

export const location = { getCurrentFix, openSettings };
