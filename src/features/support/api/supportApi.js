import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const supportApi = {
  /** @returns {Promise<Schemas["Page_TicketResponse_"]>} */
  listTickets: async (cursor) => (await client.get("/tickets", { params: { cursor } })).data,

  /** @returns {Promise<Schemas["TicketResponse"]>} */
  getTicket: async (id) => (await client.get(`/tickets/${id}`)).data,

  /** @param {Schemas["TicketRequest"]} ticket */
  createTicket: async (ticket) => (await client.post("/tickets", ticket)).data,

  /** @returns {Promise<Schemas["TicketResponse"]>} */
  closeTicket: async (id) => (await client.post(`/tickets/${id}/close`)).data,

  /** @returns {Promise<Schemas["Page_TicketMessageResponse_"]>} */
  listMessages: async (id, cursor) =>
    (await client.get(`/tickets/${id}/messages`, { params: { cursor } })).data,

  /** @param {Schemas["TicketMessageRequest"]} message */
  createMessage: async (id, message) =>
    (await client.post(`/tickets/${id}/messages`, message)).data,

  /** @returns {Promise<Schemas["DisputedRecord"]>} */
  getDisputedRecord: async (bookingId, paymentId) =>
    (await client.get(`/bookings/${bookingId}/disputed-record`, { params: { paymentId } })).data,
};

export default supportApi;
