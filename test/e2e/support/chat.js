import fs from "node:fs";

import { PHOTO_PATH } from "./backend";

export async function sendChatPhoto(sender, threadId) {
  const form = new FormData();
  form.append("file", new Blob([fs.readFileSync(PHOTO_PATH)]), "photo.jpg");
  const photo = await sender.post(`/threads/${threadId}/photos`, form);
  await sender.post(`/threads/${threadId}/messages`, { photoId: photo.id });
}
