import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const dashboardApi = {
  /** @returns {Promise<Schemas["Dashboard"]>} */
  getDashboard: async () => (await client.get("/dashboard")).data,
};

export default dashboardApi;
