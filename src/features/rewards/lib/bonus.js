import { formatMoney } from "@/utils/money";

export function describeNextBonus(t, { amount, missingDays, minRating }) {
  const formattedAmount = formatMoney(amount);
  return missingDays > 0
    ? t("rewards.bonus.days", { amount: formattedAmount, count: missingDays })
    : t("rewards.bonus.rating", { amount: formattedAmount, rating: minRating });
}
