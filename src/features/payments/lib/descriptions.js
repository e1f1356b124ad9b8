import { formatDateRange } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import { getPaymentStatus } from "./paymentStatus";

/** Returns the name of the other side of a payment or a balance. */
export function getCounterpartName(record, role) {
  return role === "worker" ? record.seekerName : record.workerName;
}

/** "Helper · 4–8 Jan" */
export function describeWork({ role, startDate, endDate }, t) {
  return `${t(`common.skill.${role}`)} · ${formatDateRange(startDate, endDate)}`;
}

/** "4.5 days × ₹800", or "4.5 days × ₹800 − ₹1,000" with a `deduction`. */
export function describeDays({ presentDays, halfDays, ratePerDay }, deduction, t) {
  const days = t("common.dayCount", { count: presentDays + halfDays / 2 });
  const product = `${days} × ${formatMoney(ratePerDay)}`;
  return deduction ? `${product} − ${formatMoney(deduction)}` : product;
}

/** "−₹800", or "₹0" */
export function formatDeduction(paise) {
  return paise ? `−${formatMoney(paise)}` : formatMoney(0);
}

/** "Due ₹800", or "Advance ₹800" for a negative balance. */
export function describeBalance(balance, t) {
  const amount = formatMoney(Math.abs(balance));
  return balance < 0
    ? t("payments.advanceAmount", { amount })
    : t("payments.dueAmount", { amount });
}

/** What the status of `payment` means for its reader. */
export function explainPayment(payment, t) {
  return payment.actions.includes("confirm")
    ? t("payments.answer.question", {
        amount: formatMoney(payment.amount),
        name: payment.seekerName,
      })
    : t(`payments.explanation.${getPaymentStatus(payment).name}`);
}
