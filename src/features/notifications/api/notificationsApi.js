import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const notificationsApi = {
  /** @returns {Promise<Schemas["Page_NotificationResponse_"]>} */
  listNotifications: async (cursor) =>
    (await client.get("/notifications", { params: { cursor } })).data,

  /** @returns {Promise<Schemas["UnreadCounts"]>} */
  getUnreadCounts: async () => (await client.get("/notifications/counts")).data,

  markRead: (id) => client.post(`/notifications/${id}/read`),

  markAllRead: () => client.post("/notifications/read-all"),

  /** @param {Schemas["PushTokenRequest"]} device */
  registerPushToken: (device) => client.put("/me/push-token", device),

  /** @returns {Promise<Schemas["UserResponse"]>} */
  saveMutedCategories: async (mutedCategories) =>
    (await client.patch("/me", { mutedCategories })).data,
};

export default notificationsApi;
