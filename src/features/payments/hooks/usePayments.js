import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateTopics } from "@/api/queryClient";
import usePagedQuery from "@/hooks/usePagedQuery";

import paymentsApi from "../api/paymentsApi";
import { isOpenCheckout } from "../lib/paymentStatus";

const CHECKOUT_POLL_INTERVAL_MS = 3000;

export const PAYMENT_TOPICS = ["payments", "bookings", "dashboard", "sites"];

/** `group` is "pending" or "settled". */
export function usePayments(group, siteId) {
  return usePagedQuery({
    queryKey: ["payments", "list", { group, siteId }],
    fetchPage: (cursor) => paymentsApi.listPayments({ group, siteId, cursor }),
  });
}

export const PENDING_PAYMENTS_KEY = ["payments", "pending"];

/** Returns the latest cash or UPI record that the worker has to confirm, if there is one. */
export function useUnconfirmedPayment() {
  const { data } = useQuery({
    queryKey: PENDING_PAYMENTS_KEY,
    queryFn: () => paymentsApi.listPayments({ group: "pending" }),
  });
  return data?.items.find(({ actions }) => actions.includes("confirm"));
}

/** Polls an open checkout, since the socket may be down while the payer is in the browser. */
export function usePayment(id) {
  const query = useQuery({
    queryKey: ["payments", "detail", id],
    queryFn: () => paymentsApi.getPayment(id),
    refetchInterval: ({ state }) => isOpenCheckout(state.data) && CHECKOUT_POLL_INTERVAL_MS,
  });

  const isOpen = isOpenCheckout(query.data);
  useEffect(() => {
    // The cleanup runs when the outcome arrives, which changes the totals on other screens.
    return isOpen ? () => void invalidateTopics(PAYMENT_TOPICS) : undefined;
  }, [isOpen]);

  return query;
}
