import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";
import useApiMutation from "@/hooks/useApiMutation";
import { formatMoney } from "@/utils/money";

import paymentsApi from "../api/paymentsApi";
import { PAYMENT_TOPICS } from "./usePayments";

/** The answers to a cash or UPI record. None can be undone, so each asks first. */
export default function useRecordAnswers(payment, { onConfirmed } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const details = { amount: formatMoney(payment.amount), name: payment.seekerName };

  const confirmation = useApiMutation({
    mutationFn: paymentsApi.confirmPayment,
    topics: PAYMENT_TOPICS,
    onSuccess: onConfirmed,
  });
  const denial = useApiMutation({
    mutationFn: paymentsApi.denyPayment,
    topics: [...PAYMENT_TOPICS, "tickets"],
    successMessage: t("payments.answer.denied"),
  });
  const cancellation = useApiMutation({
    mutationFn: paymentsApi.cancelPayment,
    topics: PAYMENT_TOPICS,
  });

  function createAnswer(mutation, dialog) {
    return {
      isPending: mutation.isPending,
      async submit() {
        if (await confirm(dialog)) mutation.mutate(payment.id);
      },
    };
  }

  return {
    confirmation: createAnswer(confirmation, {
      icon: "cash",
      title: t("payments.answer.question", details),
      message: t("payments.answer.confirmMessage"),
      confirmLabel: t("payments.answer.yes"),
    }),
    denial: createAnswer(denial, {
      title: t("payments.answer.no"),
      message: t("payments.answer.denyMessage", details),
      confirmLabel: t("common.confirm"),
      destructive: true,
    }),
    cancellation: createAnswer(cancellation, {
      title: t("payments.answer.cancel"),
      message: t("payments.answer.cancelMessage", details),
      confirmLabel: t("common.confirm"),
      destructive: true,
    }),
  };
}
