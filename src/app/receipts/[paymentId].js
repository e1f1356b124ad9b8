import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import ListenButton from "@/components/ListenButton";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { PaymentSkeleton, openPaymentHelp } from "@/features/payments";
import { ReceiptCard, useReceipt, useShareReceipt } from "@/features/receipts";
import { formatLongDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

function getSpokenText(receipt, t) {
  if (receipt.status !== "paid") return t("payments.receipt.invalid");
  return t("payments.speech.receipt", {
    payer: receipt.seekerName,
    name: receipt.workerName,
    amount: formatMoney(receipt.amount),
    date: formatLongDate(receipt.paidAt),
  });
}

export default function ReceiptScreen() {
  const { t } = useTranslation();
  const { paymentId } = useLocalSearchParams();
  const query = useReceipt(paymentId);
  const sharing = useShareReceipt();
  const receipt = query.data;

  return (
    <Screen
      title={t("payments.receipt.title")}
      back
      onRefresh={query.refetch}
      right={receipt && <ListenButton text={getSpokenText(receipt, t)} />}
      footer={
        receipt && (
          <ButtonRow>
            <Button
              label={t("common.getHelp")}
              variant="secondary"
              flex={1}
              onPress={() => openPaymentHelp(receipt.bookingId, paymentId)}
            />
            <Button
              label={t("payments.receipt.share")}
              icon="share-social"
              flex={2}
              loading={sharing.isPending}
              onPress={() => sharing.mutate(receipt)}
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query} skeleton={<PaymentSkeleton />}>
        {() => <ReceiptCard receipt={receipt} />}
      </QueryView>
    </Screen>
  );
}
