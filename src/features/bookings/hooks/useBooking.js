import { useQuery } from "@tanstack/react-query";

import { findScheduledBooking } from "@/features/attendance";

import bookingsApi from "../api/bookingsApi";

export const getBookingKey = (id) => ["bookings", "detail", id];

export default function useBooking(id) {
  return useQuery({
    queryKey: getBookingKey(id),
    queryFn: () => bookingsApi.getBooking(id),
    // A worker with no network can open the address and phone number of any next booking.
    initialData: () => findScheduledBooking(id),
    initialDataUpdatedAt: 0,
  });
}
