import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListenButton from "@/components/ListenButton";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import {
  PaymentSkeleton,
  PaySheet,
  PaymentActions,
  PaymentDetails,
  PaymentSuccess,
  explainPayment,
  usePayment,
} from "@/features/payments";

export default function PaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePayment(id);
  const [isPaying, setIsPaying] = useState(false);
  const payment = query.data;

  return (
    <Screen
      title={t("payments.payment")}
      back
      right={payment && <ListenButton text={explainPayment(payment, t)} />}
      onRefresh={query.refetch}
      footer={payment && <PaymentActions payment={payment} onPayAgain={() => setIsPaying(true)} />}
    >
      <QueryView query={query} skeleton={<PaymentSkeleton />}>
        {() => (
          <>
            <PaymentDetails payment={payment} />
            <PaymentSuccess payment={payment} />
          </>
        )}
      </QueryView>
      {isPaying ? (
        <PaySheet
          bookingId={payment.bookingId}
          workerName={payment.workerName}
          onClose={() => setIsPaying(false)}
        />
      ) : null}
    </Screen>
  );
}
