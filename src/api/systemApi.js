import client from "./client";

const systemApi = {
  getHealth: () => client.get("/health"),

  /** @returns {Promise<import("./schema").paths["/config"]["get"]["responses"][200]["content"]["application/json"]>} */
  getConfig: async () => (await client.get("/config")).data,
};

export default systemApi;
