import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const storeApi = {
  /** @returns {Promise<Schemas["StoreResponse"]>} */
  getStore: async () => (await client.get("/store")).data,

  /** @returns {Promise<Schemas["Page_PurchaseListItem_"]>} */
  listPurchases: async (cursor) => (await client.get("/purchases", { params: { cursor } })).data,

  /** @returns {Promise<Schemas["PurchaseResponse"]>} */
  recordPurchase: async ({ receipt, targetId }) =>
    (await client.post("/purchases", { receipt, targetId })).data,

  /** @returns {Promise<Schemas["PurchaseResponse"]>} */
  assignPurchase: async (purchaseId, targetId) =>
    (await client.put(`/purchases/${purchaseId}/target`, { targetId })).data,
};

export default storeApi;
