import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const paymentsApi = {
  /** @returns {Promise<Schemas["Page_PaymentResponse_"]>} */
  listPayments: async (params) => (await client.get("/payments", { params })).data,

  /** @returns {Promise<Schemas["PaymentResponse"]>} */
  getPayment: async (id) => (await client.get(`/payments/${id}`)).data,

  /** @param {Schemas["PaymentRequest"]} payment */
  createPayment: async (payment) => (await client.post("/payments", payment)).data,

  confirmPayment: async (id) => (await client.post(`/payments/${id}/confirm`)).data,

  denyPayment: async (id) => (await client.post(`/payments/${id}/deny`)).data,

  cancelPayment: async (id) => (await client.post(`/payments/${id}/cancel`)).data,

  /** @returns {Promise<Schemas["PayRunPreview"]>} */
  previewPayRun: async (siteId) => (await client.get(`/sites/${siteId}/pay-run`)).data,

  /** @param {Schemas["PayRunRequest"]} payRun */
  createPayRun: async (payRun) => (await client.post("/pay-runs", payRun)).data,
};

export default paymentsApi;
