import client from "@/api/client";

const homeApi = {
  /** @returns {Promise<import("@/api/schema").components["schemas"]["HomeResponse"]>} */
  getHome: async () => (await client.get("/me/home")).data,
};

export default homeApi;
