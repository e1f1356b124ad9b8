import DeviceError from "./DeviceError";

/** Throws "denied" if the system will ask again, and "blocked" if only Settings can grant it. */
export function assertGranted({ granted, canAskAgain }) {
  if (!granted) {
    throw new DeviceError(canAskAgain ? "denied" : "blocked");
  }
}
