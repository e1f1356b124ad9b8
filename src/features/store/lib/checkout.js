import storeApi from "../api/storeApi";

export const PURCHASE_TOPICS = ["purchases", "jobs", "me"];

// No retry can turn these receipts into a boost.
const FINAL_REFUSAL_CODES = ["receipt_invalid", "receipt_used"];

/** The app store keeps a paid purchase until the server has answered for its receipt. */
async function submitReceipt(billing, paidPurchase) {
  try {
    const purchase = await storeApi.recordPurchase(paidPurchase);
    await billing.finishPurchase(paidPurchase.receipt);
    return purchase;
  } catch (error) {
    if (FINAL_REFUSAL_CODES.includes(error.code)) {
      await billing.finishPurchase(paidPurchase.receipt);
    }
    throw error;
  }
}

/** Records what `userId` has paid for but not received. Resolves to the last such purchase, or null. */
export async function recoverPurchases(billing, userId) {
  let purchase = null;
  for (const paidPurchase of await billing.getUnfinishedPurchases(userId)) {
    purchase = await submitReceipt(billing, paidPurchase);
  }
  return purchase;
}

/**
 * Charges for `order`, unless an earlier payment is still unrecorded: that one is recorded instead.
 * Resolves to `{ purchase }`, or to `{ failure: "cancelled" | "failed" }` when nothing was charged.
 */
export async function buyBoost(billing, order) {
  const recovered = await recoverPurchases(billing, order.userId);
  if (recovered) return { purchase: recovered };

  let paidPurchase;
  try {
    paidPurchase = await billing.purchase(order);
  } catch (error) {
    if (error.code === "cancelled") return { failure: "cancelled" };
    const purchase = await recoverPurchases(billing, order.userId);
    return purchase ? { purchase } : { failure: "failed" };
  }
  return { purchase: await submitReceipt(billing, paidPurchase) };
}
