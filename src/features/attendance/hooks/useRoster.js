import { useQuery } from "@tanstack/react-query";

import queryClient from "@/api/queryClient";
import { addDays } from "@/utils/dates";

import attendanceApi from "../api/attendanceApi";
import { getRosterKey } from "../lib/cache";
import { getDayKey, resolveMark } from "../lib/marks";
import useQueuedMarks from "./useQueuedMarks";
import useToday from "./useToday";

const PREFETCHED_DAY_OFFSETS = [0, 1, 2];

// One query holds every site, so that switching sites needs no network.
function getRosterOptions(date) {
  return { queryKey: getRosterKey(date), queryFn: () => attendanceApi.getRoster(date) };
}

/** Returns the roster query and its `rows`: each entry with its mark, stored or queued. */
export function useRoster(date) {
  const query = useQuery(getRosterOptions(date));
  const queuedMarks = useQueuedMarks();
  const rows = (query.data?.entries ?? []).map((entry) => ({
    entry,
    ...resolveMark(entry.mark, queuedMarks.get(getDayKey(entry.bookingId, date))),
  }));
  return { query, rows, sites: query.data?.sites ?? [] };
}

/** Caches the next days' rosters for a morning with no signal. */
export function useRosterPrefetch() {
  const today = useToday();
  useQuery({
    // The topic "teams" changes with who works where, but not with every mark.
    queryKey: ["teams", "rosterPrefetch", today],
    async queryFn() {
      const dates = PREFETCHED_DAY_OFFSETS.map((offset) => addDays(today, offset));
      await Promise.all(
        dates.map((date) => queryClient.fetchQuery({ ...getRosterOptions(date), staleTime: 0 })),
      );
      return dates;
    },
    retry: false,
  });
}
