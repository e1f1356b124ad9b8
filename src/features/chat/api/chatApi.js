import client from "@/api/client";
import { isSocketConnected, requestOverSocket } from "@/api/socket";
import { UPLOAD_OPTIONS } from "@/api/uploadOptions";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const MESSAGE_PAGE_SIZE = 30;

const chatApi = {
  /** @returns {Promise<Schemas["Page_ThreadResponse_"]>} */
  listThreads: async (cursor) => (await client.get("/threads", { params: { cursor } })).data,

  /** @returns {Promise<Schemas["ThreadResponse"]>} */
  getThread: async (id) => (await client.get(`/threads/${id}`)).data,

  /** @returns {Promise<Schemas["ThreadResponse"]>} */
  openThread: async (jobId, workerId) => (await client.post("/threads", { jobId, workerId })).data,

  /** @returns {Promise<Schemas["Page_MessageResponse_"]>} */
  async listMessages(threadId, cursor) {
    const params = { cursor, limit: MESSAGE_PAGE_SIZE };
    return (await client.get(`/threads/${threadId}/messages`, { params })).data;
  },

  /**
   * Without a socket it uses HTTP, so that a network that blocks websockets cannot stall the queue.
   * @returns {Promise<Schemas["MessageResponse"]>}
   */
  async sendMessage(threadId, message) {
    if (isSocketConnected()) return requestOverSocket("message:send", { threadId, ...message });
    return (await client.post(`/threads/${threadId}/messages`, message)).data;
  },

  uploadPhoto: (threadId, photoId, formData) =>
    client.post(`/threads/${threadId}/photos`, formData, {
      ...UPLOAD_OPTIONS,
      params: { photoId },
    }),

  markRead: (threadId, sequence) => client.post(`/threads/${threadId}/read`, { sequence }),

  blockPeer: (threadId) => client.put(`/threads/${threadId}/block`),

  unblockPeer: (threadId) => client.delete(`/threads/${threadId}/block`),

  /** @param {Schemas["ChatReportRequest"]} report */
  reportPeer: (threadId, report) => client.post(`/threads/${threadId}/reports`, report),
};

export default chatApi;
