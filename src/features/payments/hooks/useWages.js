import { useQuery } from "@tanstack/react-query";

import usePagedQuery from "@/hooks/usePagedQuery";

import wagesApi from "../api/wagesApi";

export function useWageOverview() {
  return useQuery({ queryKey: ["payments", "overview"], queryFn: wagesApi.getOverview });
}

export function useEarnings() {
  return useQuery({ queryKey: ["payments", "earnings"], queryFn: wagesApi.getEarnings });
}

export function useDueWages(siteId) {
  return usePagedQuery({
    queryKey: ["payments", "due", { siteId }],
    fetchPage: (cursor) => wagesApi.listDueWages({ siteId, cursor }),
  });
}

export function useBookingWages(bookingId) {
  return useQuery({
    queryKey: ["payments", "wages", bookingId],
    queryFn: () => wagesApi.getBookingWages(bookingId),
  });
}

export function useLedger(bookingId) {
  return usePagedQuery({
    queryKey: ["payments", "ledger", bookingId],
    fetchPage: (cursor) => wagesApi.listLedgerEntries(bookingId, { cursor }),
  });
}
