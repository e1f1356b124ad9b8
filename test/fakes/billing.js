import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";

import DeviceError from "@/services/DeviceError";

/** Store "cancelled", "failed" or "interrupted" under this key to decide the next purchase. */
export const BILLING_OUTCOME_KEY = "sahul.dev.billingOutcome";
const PURCHASES_KEY = "sahul.dev.unfinishedPurchases";
const PRODUCTS = [
  { product: "priority_listing", price: 4_900 },
  { product: "featured_job", price: 19_900 },
];

const readPurchases = async () => JSON.parse(await AsyncStorage.getItem(PURCHASES_KEY)) ?? [];
const writePurchases = (purchases) =>
  AsyncStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases));

/** @returns {import("@/services/deviceServices").Billing} */
export function createFakeBilling() {
  return {
    getProducts: async () => PRODUCTS,

    async purchase({ product, userId, targetId = null }) {
      const outcome = await AsyncStorage.getItem(BILLING_OUTCOME_KEY);
      await AsyncStorage.removeItem(BILLING_OUTCOME_KEY);
      if (outcome === "cancelled" || outcome === "failed") throw new DeviceError(outcome);

      const receipt = `fake-receipt:${product}:${uuid.v4()}`;
      const purchase = { receipt, product, userId, targetId };
      await writePurchases([...(await readPurchases()), purchase]);
      if (outcome === "interrupted") throw new DeviceError(outcome);
      return purchase;
    },

    async getUnfinishedPurchases(userId) {
      return (await readPurchases()).filter((purchase) => purchase.userId === userId);
    },

    async finishPurchase(receipt) {
      const purchases = await readPurchases();
      await writePurchases(purchases.filter((purchase) => purchase.receipt !== receipt));
    },
  };
}
