import { Linking } from "react-native";

import { checkout } from "./checkout";
import { clipboard } from "./clipboard";
import { createCrashReporter } from "./crashReporter";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { location } from "./location";
import { photos } from "./photos";
import { pushService } from "./pushService";
import { speech } from "./speech";
import { tokenStorage } from "./tokenStorage";

/**
 * @typedef {{ receipt: string, product: string, userId: string, targetId: string | null }} Purchase
 *
 * @typedef {object} Billing The app store's billing. A purchase stays unfinished, also across
 *   restarts, until `finishPurchase` confirms that the server has recorded its receipt.
 * @property {() => Promise<{ product: string, price: number }[]>} getProducts Prices are in paise.
 * @property {(order: Omit<Purchase, "receipt">) => Promise<Purchase>} purchase Rejects with the
 *   DeviceError code "cancelled", "failed" or "interrupted".
 * @property {(userId: string) => Promise<Purchase[]>} getUnfinishedPurchases
 * @property {(receipt: string) => Promise<void>} finishPurchase
 */

export function createDeviceServices() {
  return {
    /** @type {Billing | null} Null while boosts are not on sale. */
    billing: null,
    checkout,
    clipboard,
    crashReporter: createCrashReporter(),
    datePicker: { DatePicker },
    files,
    location,
    openSettings: () => Linking.openSettings(),
    photos,
    push: pushService,
    speech,
    tokenStorage,
  };
}
