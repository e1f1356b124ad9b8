import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";
import SuccessMoment from "@/components/SuccessMoment";
import { formatDateTime } from "@/utils/dates";

import useCheckout from "../hooks/useCheckout";
import usePurchases from "../hooks/usePurchases";
import useStore from "../hooks/useStore";
import { PURCHASE_TOPICS } from "../lib/checkout";
import BoostHero from "./BoostHero";
import BoostTerms from "./BoostTerms";
import CheckoutFooter from "./CheckoutFooter";
import PurchaseCard from "./PurchaseCard";

/** Sells the boost of the user's role, for the job `targetId` if it `needsTarget`. */
export default function StoreScreen({ targetId = null, needsTarget = false, children }) {
  const { t } = useTranslation();
  const { query: storeQuery, hasUnfinishedPurchase } = useStore();
  const purchasesQuery = usePurchases();
  const checkout = useCheckout();
  const store = storeQuery.data;

  const header = store && (
    <>
      <BoostHero store={store} />
      {children}
      <BoostTerms durationDays={store.durationDays} />
      {purchasesQuery.items.length > 0 ? (
        <SectionHeader title={t("rewards.store.purchases")} />
      ) : null}
    </>
  );
  const footer = store && (
    <CheckoutFooter
      store={store}
      checkout={checkout}
      hasUnfinishedPurchase={hasUnfinishedPurchase}
      targetId={targetId}
      needsTarget={needsTarget}
    />
  );

  return (
    <Screen title={t("rewards.store.title")} back scroll={false} footer={footer}>
      <PagedList
        // Until the store has loaded, the list shows the state of that request.
        query={store ? purchasesQuery : storeQuery}
        onRefresh={() => invalidateTopics(PURCHASE_TOPICS)}
        header={header}
        skeleton={<SkeletonList count={2} hero={!store} />}
        empty={null}
        renderItem={({ item }) => <PurchaseCard purchase={item} />}
      />
      {checkout.purchase?.expiresAt ? (
        <SuccessMoment
          visible
          icon="flash"
          tone="amber"
          title={t("rewards.store.started")}
          message={t("rewards.store.runsUntil", {
            time: formatDateTime(checkout.purchase.expiresAt),
          })}
          onClose={checkout.reset}
        />
      ) : null}
    </Screen>
  );
}
