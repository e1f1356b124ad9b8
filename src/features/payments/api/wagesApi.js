import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const wagesApi = {
  /** @returns {Promise<Schemas["WageOverview"]>} */
  getOverview: async () => (await client.get("/wages")).data,

  /** @returns {Promise<Schemas["Earnings"]>} */
  getEarnings: async () => (await client.get("/earnings")).data,

  /** @returns {Promise<Schemas["Page_WageBalance_"]>} */
  listDueWages: async (params) => (await client.get("/wages/due", { params })).data,

  /** @returns {Promise<Schemas["BookingWages"]>} */
  getBookingWages: async (bookingId) => (await client.get(`/bookings/${bookingId}/wages`)).data,

  /** @returns {Promise<Schemas["Page_LedgerEntry_"]>} */
  listLedgerEntries: async (bookingId, params) =>
    (await client.get(`/bookings/${bookingId}/ledger`, { params })).data,
};

export default wagesApi;
