import queryClient, { invalidateTopics } from "@/api/queryClient";
import { debounceRefetch } from "@/api/scheduleRefetch";

import { getMonth } from "./dates";

const AFFECTED_TOPICS = ["attendance", "bookings", "dashboard", "payments", "ratings", "sites"];

export const SCHEDULE_KEY = ["bookings", "schedule"];
export const getRosterKey = (date) => ["attendance", "roster", date];
export const getCalendarKey = (bookingId, month) => ["attendance", "calendar", bookingId, month];

/** Writes the server's results for `date` to the cache, so that no row waits for the refetch. */
export async function cacheMarkResults(date, results) {
  const marks = new Map(results.map((result) => [result.bookingId, result.mark]));
  // A response in flight may predate the marks, and would overwrite them.
  await queryClient.cancelQueries({
    queryKey: ["attendance"],
    predicate: ({ state }) => state.data !== undefined,
  });

  queryClient.setQueryData(
    getRosterKey(date),
    (roster) =>
      roster && {
        ...roster,
        entries: roster.entries.map((entry) =>
          marks.has(entry.bookingId) ? { ...entry, mark: marks.get(entry.bookingId) } : entry,
        ),
      },
  );
  for (const [bookingId, mark] of marks) {
    queryClient.setQueryData(
      getCalendarKey(bookingId, getMonth(date)),
      (calendar) =>
        calendar && {
          days: calendar.days.map((day) => (day.date === date ? { ...day, mark } : day)),
        },
    );
  }
  // A crew is marked row by row, and a refetch for each row would download the roster each time.
  debounceRefetch(AFFECTED_TOPICS);
}

export function cacheCheckIn(dayRecord) {
  queryClient.setQueryData(
    SCHEDULE_KEY,
    (schedule) => schedule && { ...schedule, todayAttendance: dayRecord },
  );
  invalidateTopics(AFFECTED_TOPICS);
}

export function findScheduledBooking(bookingId) {
  return queryClient.getQueryData(SCHEDULE_KEY)?.bookings.find(({ id }) => id === bookingId);
}
