import ApiError from "@/api/ApiError";
import i18n from "@/i18n";

import chatApi from "../api/chatApi";
import { addMessage } from "./chatCache";

/** The payload is `{ threadId, peerName, body, photoPath? }`. The item's id is the message's. */
export const MESSAGE_ITEM_TYPE = "chatMessage";

async function uploadPhoto({ id, payload }, photos) {
  const formData = await photos.createFormData(payload.photoPath).catch(() => {
    throw new ApiError({ code: "photo_missing", message: i18n.t("chat.photoMissing") });
  });
  await chatApi.uploadPhoto(payload.threadId, id, formData);
}

async function deleteLocalPhoto({ payload }, { photos }) {
  if (payload.photoPath) await photos.deletePhoto(payload.photoPath);
}

/** @type {import("@/features/queue").QueueHandler} */
export const messageQueueHandler = {
  async send(item, services) {
    const { threadId, body, photoPath } = item.payload;
    if (photoPath) await uploadPhoto(item, services.photos);
    const photoId = photoPath ? item.id : undefined;
    await addMessage(await chatApi.sendMessage(threadId, { id: item.id, body, photoId }));
    await deleteLocalPhoto(item, services);
  },

  describe: ({ payload }, t) =>
    payload.photoPath
      ? { icon: "image", title: t("chat.queuedPhoto", { name: payload.peerName }) }
      : { icon: "chatbubble", title: t("chat.queuedMessage", { name: payload.peerName }) },

  onDiscard: deleteLocalPhoto,
};
