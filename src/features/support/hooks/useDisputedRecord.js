import { useQuery } from "@tanstack/react-query";

import supportApi from "../api/supportApi";

export default function useDisputedRecord(bookingId, paymentId) {
  return useQuery({
    queryKey: ["bookings", bookingId, "disputedRecord", { paymentId }],
    queryFn: () => supportApi.getDisputedRecord(bookingId, paymentId),
  });
}
