import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const bookingsApi = {
  /** @returns {Promise<Schemas["Page_BookingSummary_"]>} */
  listBookings: async (params) => (await client.get("/bookings", { params })).data,

  /** @returns {Promise<Schemas["BookingDetail"]>} */
  getBooking: async (id) => (await client.get(`/bookings/${id}`)).data,

  /** @returns {Promise<Schemas["BookingDetail"]>} */
  cancelBooking: async (id) => (await client.post(`/bookings/${id}/cancel`)).data,

  /** @returns {Promise<Schemas["BookingDetail"]>} */
  closeBooking: async (id) => (await client.post(`/bookings/${id}/close`)).data,
};

export default bookingsApi;
