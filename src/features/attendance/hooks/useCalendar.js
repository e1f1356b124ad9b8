import { useQuery } from "@tanstack/react-query";

import attendanceApi from "../api/attendanceApi";
import { getCalendarKey } from "../lib/cache";
import { getDayKey, resolveMark } from "../lib/marks";
import useQueuedMarks from "./useQueuedMarks";

/** Returns the query of one month, and its `days` with their marks, stored or queued. */
export default function useCalendar(bookingId, month) {
  const query = useQuery({
    queryKey: getCalendarKey(bookingId, month),
    queryFn: () => attendanceApi.getCalendar(bookingId, month),
  });
  const queuedMarks = useQueuedMarks();
  const days = (query.data?.days ?? []).map((day) => ({
    ...day,
    ...resolveMark(day.mark, queuedMarks.get(getDayKey(bookingId, day.date))),
  }));
  return { query, days };
}
