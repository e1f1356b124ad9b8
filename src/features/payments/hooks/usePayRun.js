import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import paymentsApi from "../api/paymentsApi";
import { PAYMENT_TOPICS } from "./usePayments";

/** Everyone due at a site, less those whom the seeker has unticked, and the call that records them. */
export default function usePayRun(siteId) {
  const [runId, renewRunId] = useClientId();
  const [excludedIds, setExcludedIds] = useState([]);
  const query = useQuery({
    queryKey: ["payments", "payRun", siteId],
    queryFn: () => paymentsApi.previewPayRun(siteId),
  });
  const mutation = useApiMutation({
    mutationFn: paymentsApi.createPayRun,
    topics: PAYMENT_TOPICS,
    onSuccess: () => renewRunId(),
  });

  const items = query.data?.items ?? [];
  const isSelected = (item) => !excludedIds.includes(item.bookingId);
  const selectedItems = items.filter(isSelected);

  function setSelected({ bookingId }, value) {
    setExcludedIds((ids) => (value ? ids.filter((id) => id !== bookingId) : [...ids, bookingId]));
  }

  function setAllSelected(value) {
    setExcludedIds(value ? [] : items.map((item) => item.bookingId));
  }

  function recordRun(method) {
    mutation.mutate({
      id: runId,
      method,
      items: selectedItems.map((item) => ({
        bookingId: item.bookingId,
        amount: item.payableAmount,
      })),
    });
  }

  return {
    query,
    items,
    selectedCount: selectedItems.length,
    totalAmount: selectedItems.reduce((sum, item) => sum + item.payableAmount, 0),
    isSelected,
    setSelected,
    setAllSelected,
    recordRun,
    isPending: mutation.isPending,
    result: mutation.data,
  };
}
