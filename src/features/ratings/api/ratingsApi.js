import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const ratingsApi = {
  /** @returns {Promise<Schemas["BookingRatingsResponse"]>} */
  getBookingRatings: async (bookingId) => (await client.get(`/bookings/${bookingId}/ratings`)).data,

  /** @returns {Promise<Schemas["RatingResponse"]>} */
  rateBooking: async (bookingId, rating) =>
    (await client.post(`/bookings/${bookingId}/ratings`, rating)).data,

  /** @returns {Promise<Schemas["RatingBatchResponse"]>} */
  rateBookings: async (ratings) => (await client.post("/ratings", { ratings })).data,

  /** @returns {Promise<Schemas["PendingRatingPage"]>} */
  listPendingRatings: async (params) => (await client.get("/ratings/pending", { params })).data,

  /** @returns {Promise<Schemas["RatingSummaryResponse"]>} */
  getRatingSummary: async (userId) => (await client.get(`/users/${userId}/rating-summary`)).data,

  /** @returns {Promise<Schemas["Page_Review_"]>} */
  listReviews: async (userId, cursor) =>
    (await client.get(`/users/${userId}/ratings`, { params: { cursor } })).data,
};

export default ratingsApi;
