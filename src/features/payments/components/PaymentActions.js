import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import useMe from "@/hooks/useMe";

import useCheckout from "../hooks/useCheckout";
import useRecordAnswers from "../hooks/useRecordAnswers";
import { openLedger, openPayment } from "../lib/navigation";
import AnswerButtons from "./AnswerButtons";

function CancelButton({ payment }) {
  const { t } = useTranslation();
  const { cancellation } = useRecordAnswers(payment);
  return (
    <Button
      label={t("payments.answer.cancel")}
      variant="dangerOutline"
      loading={cancellation.isPending}
      onPress={cancellation.submit}
    />
  );
}

/** The next step for the reader of `payment`. `onPayAgain` opens the pay sheet. */
export default function PaymentActions({ payment, onPayAgain }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const openCheckout = useCheckout();

  if (payment.actions.includes("confirm")) return <AnswerButtons payment={payment} />;
  if (payment.actions.includes("cancel")) return <CancelButton payment={payment} />;
  if (payment.actions.includes("checkout")) {
    return (
      <Button
        label={t("payments.continuePayment")}
        icon="open"
        onPress={() => openCheckout(payment)}
      />
    );
  }
  if (payment.status === "paid") {
    return (
      <Button
        label={t("payments.viewReceipt")}
        icon="receipt"
        onPress={() => openPayment(payment)}
      />
    );
  }
  if (role === "seeker") return <Button label={t("payments.payAgain")} onPress={onPayAgain} />;
  return (
    <Button label={t("payments.ledger.title")} onPress={() => openLedger(payment.bookingId)} />
  );
}
