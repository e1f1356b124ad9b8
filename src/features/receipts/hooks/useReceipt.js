import { useQuery } from "@tanstack/react-query";

import useShareDownload from "@/hooks/useShareDownload";

import receiptsApi from "../api/receiptsApi";

export function useReceipt(paymentId) {
  return useQuery({
    queryKey: ["payments", "receipt", paymentId],
    queryFn: () => receiptsApi.getReceipt(paymentId),
  });
}

export function useShareReceipt() {
  return useShareDownload(receiptsApi.getPdfDownload);
}
