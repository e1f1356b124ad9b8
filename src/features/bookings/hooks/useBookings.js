import usePagedQuery from "@/hooks/usePagedQuery";

import bookingsApi from "../api/bookingsApi";

/** @param {"current" | "past"} period */
export default function useBookings(period) {
  return usePagedQuery({
    queryKey: ["bookings", "list", period],
    fetchPage: (cursor) => bookingsApi.listBookings({ period, cursor }),
  });
}
