import { formatDateRange } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

/** Returns the name of the other side of a payment or a balance. */
export function getCounterpartName(record, role) {
  return role === "worker" ? record.seekerName : record.workerName;
}

/** "Helper · 4–8 Jan" */
export function describeWork({ role, startDate, endDate }, t) {
  return `${t(`common.skill.${role}`)} · ${formatDateRange(startDate, endDate)}`;
}

/** "4.5 days × ₹800" */
export function describeDays({ presentDays, halfDays, ratePerDay }, t) {
  const days = t("common.dayCount", { count: presentDays + halfDays / 2 });
  return `${days} × ${formatMoney(ratePerDay)}`;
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
