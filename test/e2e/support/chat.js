import fs from "node:fs";

import { PHOTO_PATH } from "./backend";

export async function sendChatPhoto(sender, threadId) {
  const form = new FormData();
  form.append("file", new Blob([fs.readFileSync(PHOTO_PATH)]), "photo.jpg");
  const photo = await sender.post(`/threads/${threadId}/photos`, form);
  await sender.post(`/threads/${threadId}/messages`, { photoId: photo.id });
}

/** Like `openApp`, and resolves once the server has accepted the page's socket. */
export async function openLiveApp(openApp, route, options) {
  let accepted;
  const page = await openApp(route, {
    ...options,
    beforeLoad(newPage) {
      accepted = new Promise((resolve) => {
        newPage.on("websocket", (socket) =>
          // "40" is Socket.IO's CONNECT packet.
          socket.on("framereceived", ({ payload }) => payload.startsWith("40") && resolve()),
        );
      });
    },
  });
  await accepted;
  return page;
}
