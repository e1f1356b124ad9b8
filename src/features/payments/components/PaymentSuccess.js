import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import SuccessMoment from "@/components/SuccessMoment";
import { formatMoney } from "@/utils/money";

/** Celebrates a payment that becomes paid while it is on screen. */
export default function PaymentSuccess({ payment }) {
  const { t } = useTranslation();
  const [isAnnounced, setIsAnnounced] = useState(payment.status === "paid");

  return (
    <SuccessMoment
      visible={payment.status === "paid" && !isAnnounced}
      title={formatMoney(payment.amount)}
      message={t("payments.paidTo", { name: payment.workerName })}
      actionLabel={t("payments.viewReceipt")}
      onAction={() => {
        setIsAnnounced(true);
        router.replace(`/receipts/${payment.id}`);
      }}
      onClose={() => setIsAnnounced(true)}
    />
  );
}
