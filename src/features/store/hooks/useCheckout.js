import { invalidateTopics } from "@/api/queryClient";
import useApiMutation from "@/hooks/useApiMutation";
import useSession from "@/hooks/useSession";
import { useServices } from "@/services/ServicesContext";

import storeApi from "../api/storeApi";
import { PURCHASE_TOPICS, buyBoost, recoverPurchases } from "../lib/checkout";

/** Each action ends with the `purchase` that it recorded, or with the store's `failure`. */
export default function useCheckout() {
  const { billing } = useServices();
  const { userId } = useSession();
  const mutation = useApiMutation({
    mutationFn: (action) => action(),
    topics: PURCHASE_TOPICS,
    onError(error) {
      invalidateTopics(PURCHASE_TOPICS);
      // Shown as `errorMessage` instead, since the Retry of a toast could charge a second time.
      return error.isRetryable;
    },
  });

  return {
    purchase: mutation.data?.purchase,
    failure: mutation.data?.failure,
    errorMessage: mutation.error?.isRetryable ? mutation.error.message : null,
    isPending: mutation.isPending,
    reset: mutation.reset,
    buy: (product, targetId) =>
      mutation.mutate(() => buyBoost(billing, { product, userId, targetId })),
    finish: () =>
      mutation.mutate(async () => ({ purchase: await recoverPurchases(billing, userId) })),
    assign: (purchaseId, targetId) =>
      mutation.mutate(async () => ({
        purchase: await storeApi.assignPurchase(purchaseId, targetId),
      })),
  };
}
