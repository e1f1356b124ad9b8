import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const sitesApi = {
  /** @returns {Promise<Schemas["Page_SiteSummary_"]>} */
  listSites: async (params) => (await client.get("/sites", { params })).data,

  /** @returns {Promise<Schemas["SiteDetail"]>} */
  getSite: async (id) => (await client.get(`/sites/${id}`)).data,

  /** @param {Schemas["SiteRequest"]} body */
  createSite: async (body) => (await client.post("/sites", body)).data,

  /** @param {Schemas["SiteChangeRequest"]} body */
  updateSite: async (id, body) => (await client.patch(`/sites/${id}`, body)).data,

  /** @returns {Promise<Schemas["SiteProgress"]>} */
  getProgress: async (id) => (await client.get(`/sites/${id}/progress`)).data,

  /** @returns {Promise<Schemas["Page_ProgressResponse_"]>} */
  listProgressUpdates: async (id, params) =>
    (await client.get(`/sites/${id}/progress-updates`, { params })).data,

  /** @param {Schemas["ProgressRequest"]} body */
  postProgressUpdate: async (id, body) =>
    (await client.post(`/sites/${id}/progress-updates`, body)).data,
};

export default sitesApi;
