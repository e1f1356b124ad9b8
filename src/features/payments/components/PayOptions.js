import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import FormMoneyField from "@/components/form/FormMoneyField";
import Notice from "@/components/Notice";
import OptionGroup from "@/components/OptionGroup";
import { formatMoney } from "@/utils/money";

import { METHOD_ICONS } from "../lib/paymentStatus";

function AmountField({ wages, form }) {
  const { t } = useTranslation();
  const limitMessage = t("payments.sheet.amountRange", { amount: formatMoney(wages.paymentLimit) });

  return (
    <FormMoneyField
      control={form.control}
      name="amount"
      label={t("payments.sheet.amount")}
      rules={{ validate: (amount) => (amount > 0 && amount <= wages.paymentLimit) || limitMessage }}
      hint={
        form.advanceAmount
          ? t("payments.advanceNote", { amount: formatMoney(form.advanceAmount) })
          : undefined
      }
    />
  );
}

/** The amount and the method of a new payment. `form` is the result of `usePayForm`. */
export default function PayOptions({ wages, form }) {
  const { t } = useTranslation();
  const options = wages.methods.map((method) => ({
    value: method,
    icon: METHOD_ICONS[method],
    label: t(`payments.sheet.method.${method}`),
    description:
      method === "app" ? t("payments.sheet.instantReceipt") : t("payments.sheet.workerConfirms"),
  }));

  return (
    <>
      {wages.pendingCheckoutId ? (
        <Notice
          tone="amber"
          message={t("payments.sheet.checkoutOpen")}
          actionLabel={t("payments.continuePayment")}
          onAction={() => router.push(`/payments/${wages.pendingCheckoutId}`)}
        />
      ) : null}
      {options.length === 0 ? (
        <Notice message={t("payments.sheet.nothingLeft")} />
      ) : (
        <>
          {form.isCustomAmount ? <AmountField wages={wages} form={form} /> : null}
          <OptionGroup options={options} value={form.method} onChange={form.setMethod} />
        </>
      )}
    </>
  );
}
