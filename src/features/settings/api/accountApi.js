import client, { getApiUrl, getRequestHeaders } from "@/api/client";

const accountApi = {
  /** @returns {Promise<import("@/api/schema").components["schemas"]["DeletionPreview"]>} */
  getDeletionPreview: async () => (await client.get("/me/deletion-preview")).data,

  deleteAccount: () => client.delete("/me"),

  /** Describes the download for the file service. */
  getDataExport: () => ({
    url: getApiUrl("/me/export"),
    headers: getRequestHeaders(),
    fileName: "sahul-my-data.json",
    mimeType: "application/json",
  }),
};

export default accountApi;
