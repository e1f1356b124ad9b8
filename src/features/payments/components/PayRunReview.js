import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Amount from "@/components/Amount";
import Button from "@/components/Button";
import Checkbox from "@/components/Checkbox";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import PagedList from "@/components/PagedList";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import SkeletonList from "@/components/SkeletonList";
import SuccessMoment from "@/components/SuccessMoment";
import useConfirm from "@/components/useConfirm";
import { formatMoney } from "@/utils/money";

import usePayRun from "../hooks/usePayRun";
import { METHOD_ICONS } from "../lib/paymentStatus";
import PayRunRow from "./PayRunRow";

const METHODS = ["cash", "upi"];

function returnToPayments() {
  router.dismissTo("/seeker/payments");
}

export default function PayRunReview({ siteId }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const run = usePayRun(siteId);
  const [method, setMethod] = useState("cash");
  const { items, result } = run;
  const workers = t("common.workerCount", { count: run.selectedCount });

  async function submitRun() {
    const isConfirmed = await confirm({
      icon: METHOD_ICONS[method],
      title: `${formatMoney(run.totalAmount)} · ${workers}`,
      message: t("payments.run.confirmMessage"),
      confirmLabel: t("common.confirm"),
    });
    if (isConfirmed) run.recordRun(method);
  }

  const header = (
    <>
      <SegmentedControl
        label={t("payments.methodLabel")}
        options={METHODS.map((value) => ({
          value,
          icon: METHOD_ICONS[value],
          label: t(`payments.method.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {run.query.data?.totalCount > items.length ? (
        <Notice message={t("payments.run.firstPart", { total: items.length })} />
      ) : null}
      <Checkbox
        label={t("common.all")}
        value={run.selectedCount === items.length}
        onChange={run.setAllSelected}
        style={styles.selectAll}
      />
    </>
  );
  const footer = (
    <Row gap="lg" wrap>
      <Amount label={workers} paise={run.totalAmount} align="flex-start" />
      <Button
        label={t("payments.run.record")}
        flex={1}
        loading={run.isPending}
        disabled={run.selectedCount === 0}
        onPress={submitRun}
      />
    </Row>
  );

  return (
    <Screen
      title={t("payments.run.title")}
      subtitle={items[0]?.siteName}
      back
      scroll={false}
      footer={items.length > 0 && footer}
    >
      <PagedList
        query={run.query}
        items={items}
        keyExtractor={(item) => item.bookingId}
        header={items.length > 0 && header}
        skeleton={<SkeletonList variant="row" />}
        empty={
          <EmptyState icon="checkmark-done" tone="green" title={t("payments.sheet.nothingLeft")} />
        }
        renderItem={({ item }) => (
          <PayRunRow
            balance={item}
            isSelected={run.isSelected(item)}
            onChange={(value) => run.setSelected(item, value)}
          />
        )}
      />
      {result ? (
        <SuccessMoment
          visible
          title={t("payments.run.recorded", { amount: formatMoney(result.totalAmount) })}
          message={t("payments.run.recordedMessage")}
          onClose={returnToPayments}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectAll: { marginVertical: -spacing.sm, paddingHorizontal: spacing.card },
});
