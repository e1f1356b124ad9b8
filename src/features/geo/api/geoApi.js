import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const geoApi = {
  /** @returns {Promise<Schemas["PinAreaResponse"]>} */
  getPinCode: async (pinCode) => (await client.get(`/pin-codes/${pinCode}`)).data,

  /** @returns {Promise<Schemas["PinAreaResponse"]>} */
  getNearestPinCode: async ({ lat, lng }) =>
    (await client.get("/pin-codes/nearest", { params: { lat, lng } })).data,
};

export default geoApi;
