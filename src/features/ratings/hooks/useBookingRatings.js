import { useQuery } from "@tanstack/react-query";

import ratingsApi from "../api/ratingsApi";

export default function useBookingRatings(bookingId) {
  return useQuery({
    queryKey: ["ratings", "booking", bookingId],
    queryFn: () => ratingsApi.getBookingRatings(bookingId),
  });
}
