import { useQuery } from "@tanstack/react-query";

import useApiMutation from "@/hooks/useApiMutation";
import { useServices } from "@/services/ServicesContext";

import receiptsApi from "../api/receiptsApi";

export function useReceipt(paymentId) {
  return useQuery({
    queryKey: ["payments", "receipt", paymentId],
    queryFn: () => receiptsApi.getReceipt(paymentId),
  });
}

export function useShareReceipt() {
  const { files } = useServices();
  return useApiMutation({
    mutationFn: (receipt) => files.shareDownload(receiptsApi.getPdfDownload(receipt)),
  });
}
