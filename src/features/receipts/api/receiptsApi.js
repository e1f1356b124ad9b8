import client, { getApiUrl, getRequestHeaders } from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]["ReceiptResponse"]} Receipt */

const receiptsApi = {
  /** @returns {Promise<Receipt>} */
  getReceipt: async (paymentId) => (await client.get(`/payments/${paymentId}/receipt`)).data,

  /** @param {Receipt} receipt */
  getPdfDownload: ({ paymentId, receiptNo }) => ({
    url: getApiUrl(`/payments/${paymentId}/receipt.pdf`),
    headers: getRequestHeaders(),
    fileName: `${receiptNo}.pdf`,
    mimeType: "application/pdf",
  }),
};

export default receiptsApi;
