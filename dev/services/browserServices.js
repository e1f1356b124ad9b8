import DeviceError from "@/services/DeviceError";
import { checkout } from "@/services/checkout";
import { clipboard } from "@/services/clipboard";
import { FIX_TIMEOUT_MS, toFix } from "@/services/location";
import { speech } from "@/services/speech";
import withTimeout from "@/services/withTimeout";

import BrowserDatePicker from "./BrowserDatePicker";
import { browserPhotos } from "./browserPhotos";

const TOKEN_KEY = "sahul.sessionToken";
// By GeolocationPositionError.code.
const LOCATION_ERROR_CODES = { 1: "denied", 2: "disabled", 3: "timeout" };

const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

function getCurrentFix() {
  const request = new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      // An emulated position keeps the time at which it was set, and would soon be too old.
      ({ coords }) => resolve(toFix({ coords, timestamp: Date.now() })),
      (error) => reject(new DeviceError(LOCATION_ERROR_CODES[error.code])),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  });
  return withTimeout(request, FIX_TIMEOUT_MS, new DeviceError("timeout"));
}

async function shareDownload({ url, headers, fileName }) {
  const response = await fetch(url, { headers }).catch((cause) => {
    throw new DeviceError("network", { cause });
  });
  if (!response.ok) {
    const body = await response.json().catch(() => ({}));
    throw new DeviceError("refused", { status: response.status, serverMessage: body.message });
  }
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
}

async function openSettings() {
  window.alert("On a phone this opens Settings. Here, use the browser's site permissions.");
}

export function createBrowserServices() {
  return {
    checkout,
    clipboard,
    crashReporter: { recordError: (error) => console.error(error) },
    datePicker: { DatePicker: BrowserDatePicker },
    files: { shareDownload, shareText: clipboard.copyText },
    location: { getCurrentFix, openSettings },
    openSettings,
    photos: browserPhotos,
    speech,
    tokenStorage,
  };
}
