import { toIsoDate } from "@/utils/dates";

function getSentStatus(message) {
  return message.readAt ? "read" : "sent";
}

function toStoredRow(message, userId) {
  const isOwn = message.senderId === userId;
  return {
    id: message.id,
    isOwn,
    body: message.body,
    remotePhotoPath: message.photoPath,
    time: message.sentAt,
    status: isOwn ? getSentStatus(message) : undefined,
  };
}

function toQueuedRow({ id, payload, createdAt, status, error }) {
  return {
    id,
    isOwn: true,
    body: payload.body,
    localPhotoPath: payload.photoPath,
    time: createdAt,
    status: status === "failed" ? "failed" : "pending",
    errorMessage: error?.message,
  };
}

/**
 * Merges stored `messages` (newest first) with unsent `queueItems` (oldest first) into rows, newest
 * first. A message whose acknowledgement was lost is in both, and yields one row.
 */
export function buildMessageRows(messages, queueItems, userId) {
  const storedIds = new Set(messages.map(({ id }) => id));
  const rows = [
    ...queueItems
      .filter(({ id }) => !storedIds.has(id))
      .map(toQueuedRow)
      .reverse(),
    ...messages.map((message) => toStoredRow(message, userId)),
  ];
  const dates = rows.map((row) => toIsoDate(row.time));
  return rows.map((row, index) => ({ ...row, isFirstOfDay: dates[index] !== dates[index + 1] }));
}
