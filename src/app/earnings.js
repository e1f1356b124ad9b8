import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import { EarningsSummary, WageList, WageTabs, useEarnings } from "@/features/payments";

export default function EarningsScreen() {
  const { t } = useTranslation();
  const { data: earnings, isLoading } = useEarnings();
  const [chosenTab, setChosenTab] = useState(null);
  // A payment that waits for the worker's answer comes before anything else.
  const tab = chosenTab ?? (earnings?.pendingCount ? "pending" : "due");

  return (
    <Screen title={t("payments.earnings")} back scroll={false}>
      <WageList
        tab={tab}
        header={
          <>
            {isLoading ? <SkeletonList hero count={0} /> : null}
            {earnings ? <EarningsSummary earnings={earnings} /> : null}
            <WageTabs totals={earnings} value={tab} onChange={setChosenTab} />
          </>
        }
        onPressBalance={({ bookingId }) => router.push(`/bookings/${bookingId}/ledger`)}
      />
    </Screen>
  );
}
