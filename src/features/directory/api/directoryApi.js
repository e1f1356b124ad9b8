import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const directoryApi = {
  /** @returns {Promise<Schemas["Page_NearbyWorker_"]>} */
  searchWorkers: async (params) => (await client.get("/workers", { params })).data,

  /** @returns {Promise<Schemas["Page_PastWorker_"]>} */
  listPastWorkers: async (params) => (await client.get("/me/past-workers", { params })).data,

  /** @returns {Promise<Schemas["WorkerCard"]>} */
  getWorker: async (id) => (await client.get(`/workers/${id}`)).data,

  /** @returns {Promise<Schemas["Page_HistoryEntry_"]>} */
  listWorkerHistory: async (id, params) =>
    (await client.get(`/workers/${id}/history`, { params })).data,

  /** @returns {Promise<Schemas["SeekerCard"]>} */
  getSeeker: async (id) => (await client.get(`/seekers/${id}`)).data,

  followSeeker: (id) => client.put(`/seekers/${id}/follow`),

  unfollowSeeker: (id) => client.delete(`/seekers/${id}/follow`),

  /** @returns {Promise<Schemas["UserResponse"]>} */
  setAvailability: async (available) => (await client.put("/me/availability", { available })).data,
};

export default directoryApi;
