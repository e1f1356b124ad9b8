import queryClient from "@/api/queryClient";
import useApiMutation from "@/hooks/useApiMutation";

import bookingsApi from "../api/bookingsApi";
import { getBookingKey } from "./useBooking";

const REQUESTS = { cancel: bookingsApi.cancelBooking, close: bookingsApi.closeBooking };

/** @param {"cancel" | "close"} action */
export default function useEndBooking(bookingId, action, successMessage) {
  return useApiMutation({
    mutationFn: () => REQUESTS[action](bookingId),
    topics: ["bookings", "attendance", "jobs", "applications", "teams", "dashboard", "ratings"],
    successMessage,
    onSuccess(booking) {
      queryClient.setQueryData(getBookingKey(bookingId), booking);
    },
  });
}
