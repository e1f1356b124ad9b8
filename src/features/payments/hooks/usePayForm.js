import { router } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import paymentsApi from "../api/paymentsApi";
import useCheckout from "./useCheckout";
import { PAYMENT_TOPICS } from "./usePayments";

/** The state of the pay sheet. `wages` is undefined until the booking's figures have loaded. */
export default function usePayForm(wages, onPaid) {
  const { t } = useTranslation();
  const [recordId] = useClientId();
  const openCheckout = useCheckout();
  const form = useForm({ defaultValues: { method: null, amount: null, isCustomAmount: false } });
  const values = useWatch({ control: form.control });

  // The choices follow `wages`, which is refetched when a payment is refused as stale.
  const methods = wages?.methods ?? [];
  const method = methods.includes(values.method) ? values.method : methods[0];
  const isCustomAmount = values.isCustomAmount || wages?.payableAmount === 0;
  const amount = isCustomAmount ? values.amount : wages?.payableAmount;
  const advanceAmount = amount ? Math.max(amount - wages.payableAmount, 0) : 0;

  const mutation = useApiMutation({
    mutationFn: paymentsApi.createPayment,
    topics: PAYMENT_TOPICS,
    form,
    onSuccess(payment) {
      onPaid();
      if (payment.method === "app") {
        router.push(`/payments/${payment.id}`);
        openCheckout(payment);
      } else {
        showToast(t("payments.sheet.recorded", { name: payment.workerName }));
      }
    },
  });

  function submitPayment(paise = amount) {
    mutation.mutate({
      // A checkout needs no id: the server returns the booking's open one.
      id: method === "app" ? undefined : recordId,
      bookingId: wages.bookingId,
      method,
      amount: paise,
      allowAdvance: advanceAmount > 0,
    });
  }

  function enableCustomAmount() {
    form.setValue("amount", wages.payableAmount);
    form.setValue("isCustomAmount", true);
  }

  return {
    control: form.control,
    handleSubmit: form.handleSubmit,
    method,
    setMethod: (value) => form.setValue("method", value),
    amount,
    advanceAmount,
    isCustomAmount,
    enableCustomAmount,
    submitPayment,
    isPending: mutation.isPending,
  };
}
