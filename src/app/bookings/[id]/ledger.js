import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";
import {
  LedgerEntryRow,
  LedgerSummary,
  PaySheet,
  describeWork,
  getCounterpartName,
  openPaymentHelp,
  useBookingWages,
  useLedger,
} from "@/features/payments";
import useMe from "@/hooks/useMe";
import { formatMoney } from "@/utils/money";

export default function LedgerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { role } = useMe();
  const wagesQuery = useBookingWages(id);
  const ledgerQuery = useLedger(id);
  const [isPaying, setIsPaying] = useState(false);
  const wages = wagesQuery.data;
  const canPay = wages?.methods.length > 0;

  const footer = wages && (
    <ButtonRow>
      <Button
        label={t("payments.ledger.dispute")}
        variant="dangerOutline"
        flex={1}
        onPress={() => openPaymentHelp(id)}
      />
      {canPay ? (
        <Button
          label={
            wages.payableAmount
              ? t("payments.sheet.pay", { amount: formatMoney(wages.payableAmount) })
              : t("payments.ledger.giveAdvance")
          }
          flex={2}
          onPress={() => setIsPaying(true)}
        />
      ) : null}
    </ButtonRow>
  );

  return (
    <Screen
      title={t("payments.ledger.title")}
      subtitle={wages && `${getCounterpartName(wages, role)} · ${describeWork(wages, t)}`}
      back
      scroll={false}
      footer={footer}
    >
      <PagedList
        query={wages ? ledgerQuery : wagesQuery}
        items={wages ? ledgerQuery.items : []}
        renderItem={({ item }) => <LedgerEntryRow entry={item} />}
        header={
          wages && (
            <>
              <LedgerSummary wages={wages} />
              <SectionHeader title={t("payments.ledger.entries")} />
            </>
          )
        }
        skeleton={<SkeletonList variant="row" hero={!wages} />}
        empty={
          <EmptyState
            compact
            icon="calendar"
            title={t("payments.ledger.empty")}
            message={t("payments.empty.dueMessage")}
          />
        }
        onRefresh={() => Promise.all([wagesQuery.refetch(), ledgerQuery.refetch()])}
      />
      {isPaying ? (
        <PaySheet bookingId={id} workerName={wages.workerName} onClose={() => setIsPaying(false)} />
      ) : null}
    </Screen>
  );
}
