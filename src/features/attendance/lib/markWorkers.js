import ApiError from "@/api/ApiError";
import { showToast } from "@/components/toast";
import { enqueue } from "@/features/queue";

import { MARKS_ITEM_TYPE } from "./queueHandlers";

const MAX_MARKS_PER_REQUEST = 1000;

/** Queues `mark` on `date` for `entries`, which have a `bookingId` and a `workerName`. */
export default async function markWorkers(entries, date, mark) {
  const markedAt = new Date().toISOString();
  try {
    for (let index = 0; index < entries.length; index += MAX_MARKS_PER_REQUEST) {
      const workers = entries
        .slice(index, index + MAX_MARKS_PER_REQUEST)
        .map(({ bookingId, workerName }) => ({ bookingId, workerName }));
      await enqueue(MARKS_ITEM_TYPE, { date, mark, markedAt, workers });
    }
  } catch (error) {
    showToast(ApiError.from(error).message, { type: "error" });
  }
}
