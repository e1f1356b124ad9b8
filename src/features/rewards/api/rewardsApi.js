import client, { getApiUrl, getRequestHeaders } from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const rewardsApi = {
  /** @returns {Promise<Schemas["ProgressResponse"]>} */
  getProgress: async () => (await client.get("/me/progress")).data,

  /** @returns {Promise<Schemas["Page_WorkHistoryItem_"]>} */
  listWorkHistory: async (cursor) =>
    (await client.get("/me/work-history", { params: { cursor } })).data,

  /** @returns {Promise<Schemas["WalletResponse"]>} */
  getWallet: async () => (await client.get("/me/wallet")).data,

  /** @returns {Promise<Schemas["Page_RewardResponse_"]>} */
  listRewards: async (cursor) => (await client.get("/rewards", { params: { cursor } })).data,

  getWorkRecordDownload: () => ({
    url: getApiUrl("/me/work-record.pdf"),
    headers: getRequestHeaders(),
    fileName: "sahul-work-record.pdf",
    mimeType: "application/pdf",
  }),
};

export default rewardsApi;
