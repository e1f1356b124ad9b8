import { countDays, formatLongDate } from "@/utils/dates";
import { formatMoney, formatRupees } from "@/utils/money";

export function countBookedDays(booking) {
  return countDays(booking.startDate, booking.endDate);
}

/** "Karigar · ₹900 a day" */
export function formatTerms(booking, t) {
  const rate = t("common.ratePerDay", { amount: formatMoney(booking.ratePerDay) });
  return `${t(`common.skill.${booking.role}`)} · ${rate}`;
}

export function buildSpokenSummary(booking, t) {
  return t("bookings.spokenSummary", {
    skill: t(`common.skill.${booking.role}`),
    site: booking.siteName,
    startDate: formatLongDate(booking.startDate),
    endDate: formatLongDate(booking.endDate),
    rate: formatRupees(booking.ratePerDay),
    due: formatRupees(booking.amountDue),
  });
}
