import { useEffect } from "react";

import { invalidateTopics } from "@/api/queryClient";
import { showToast } from "@/components/toast";
import useIsOnline from "@/hooks/useIsOnline";
import useSession from "@/hooks/useSession";
import i18n from "@/i18n";
import { useServices } from "@/services/ServicesContext";

import { PURCHASE_TOPICS, recoverPurchases } from "../lib/checkout";

function reportRecovery(purchase) {
  if (!purchase) return;
  invalidateTopics(PURCHASE_TOPICS);
  showToast(i18n.t("rewards.store.recovered"));
}

/** Records paid but unrecorded purchases at start-up and on each reconnect. */
export default function usePurchaseRecovery() {
  const { billing } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!billing || !isOnline) return;
    // After a failure the purchase stays unfinished, and the store screen offers to finish it.
    recoverPurchases(billing, userId).then(reportRecovery, () => {});
  }, [billing, userId, isOnline]);
}
