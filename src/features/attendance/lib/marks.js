export const MARKS = ["present", "half", "absent"];

/** The symbol and tone of each mark, and of a day that has none. */
export const MARK_STYLES = {
  present: { icon: "checkmark", tone: "green" },
  half: { icon: "contrast", tone: "amber" },
  absent: { icon: "close", tone: "red" },
  unmarked: { icon: "help", tone: "grey" },
};

/** Returns the number of `records` for each key of `MARK_STYLES`. */
export function countMarks(records) {
  const counts = { present: 0, half: 0, absent: 0, unmarked: 0 };
  for (const { mark } of records) counts[mark ?? "unmarked"] += 1;
  return counts;
}

export const getDayKey = (bookingId, date) => `${bookingId}/${date}`;

/** Maps each day key to the last queue item that holds a mark for it. */
export function indexQueuedMarks(items) {
  return new Map(
    items.flatMap((item) =>
      item.payload.workers.map(({ bookingId }) => [getDayKey(bookingId, item.payload.date), item]),
    ),
  );
}

/**
 * Lays the queue `item` over the `storedMark` of the server. The fields are primitives, so that a
 * memoised row renders again only when its own state changes.
 */
export function resolveMark(storedMark, item) {
  if (!item) return { mark: storedMark };
  if (item.status !== "failed") return { mark: item.payload.mark, isQueued: true };
  return {
    mark: storedMark,
    failureMessage: item.payload.mark === storedMark ? undefined : item.error.message,
  };
}
