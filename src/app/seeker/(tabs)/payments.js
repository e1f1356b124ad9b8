import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import SelectField from "@/components/SelectField";
import { PaySheet, WageList, WageTabs, WagesDueCard, useWageOverview } from "@/features/payments";
import { formatMoney } from "@/utils/money";

const ALL_SITES = "all";

export default function PaymentsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { data: overview } = useWageOverview();
  const [balanceToPay, setBalanceToPay] = useState(null);

  const tab = params.tab || "due";
  const siteId = params.siteId || undefined;
  const sites = overview?.sites ?? [];
  const totals = siteId ? sites.find((site) => site.id === siteId) : overview;
  const payableSites = sites.filter(
    (site) => site.payableCount > 0 && (!siteId || site.id === siteId),
  );

  function openPayRun() {
    const runParams = payableSites.length === 1 ? { siteId: payableSites[0].id } : {};
    router.push({ pathname: "/payments/run", params: runParams });
  }

  const siteFilter = (
    <SelectField
      compact
      label={t("payments.site")}
      options={[
        { value: ALL_SITES, label: t("payments.allSites") },
        ...sites.map((site) => ({
          value: site.id,
          label: site.name,
          description: t("payments.dueAmount", { amount: formatMoney(site.amountDue) }),
        })),
      ]}
      value={siteId ?? ALL_SITES}
      onChange={(value) => router.setParams({ siteId: value === ALL_SITES ? "" : value })}
    />
  );

  const footerByTab = {
    due: payableSites.length > 0 && (
      <Button label={t("payments.run.title")} icon="people" onPress={openPayRun} />
    ),
    settled: sites.length > 0 && (
      <Button
        label={t("payments.reports.title")}
        icon="document-text"
        variant="tonal"
        onPress={() => router.push({ pathname: "/reports", params: { siteId } })}
      />
    ),
  };

  return (
    <Screen
      title={t("payments.title")}
      scroll={false}
      right={sites.length > 1 && siteFilter}
      toolbar={
        <WageTabs
          totals={totals}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
      footer={footerByTab[tab]}
    >
      <WageList
        tab={tab}
        siteId={siteId}
        header={tab === "due" && totals?.amountDue > 0 && <WagesDueCard totals={totals} />}
        onPressBalance={setBalanceToPay}
      />
      {balanceToPay ? (
        <PaySheet
          bookingId={balanceToPay.bookingId}
          workerName={balanceToPay.workerName}
          onClose={() => setBalanceToPay(null)}
        />
      ) : null}
    </Screen>
  );
}
