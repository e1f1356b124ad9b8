import { useTranslation } from "react-i18next";

import DetailRow from "@/components/DetailRow";
import { formatMoney } from "@/utils/money";

import { formatDeduction } from "../lib/descriptions";

/** The lines that lead from a booking's days to its amount due or, with `deductsPending`, the payable amount. */
export default function WageArithmetic({ balance, deductsPending = false }) {
  const { t } = useTranslation();
  const { presentDays, halfDays, pendingAmount } = balance;

  return (
    <>
      <DetailRow
        label={`${t("payments.fullDays", { count: presentDays })} × ${formatMoney(balance.ratePerDay)}`}
        value={formatMoney(balance.presentAmount)}
      />
      {halfDays ? (
        <DetailRow
          label={`${t("payments.halfDays", { count: halfDays })} × ${formatMoney(balance.halfDayRate)}`}
          value={formatMoney(balance.halfAmount)}
        />
      ) : null}
      <DetailRow label={t("payments.paidSoFar")} value={formatDeduction(balance.paidAmount)} />
      {pendingAmount ? (
        <DetailRow
          label={t("payments.tabs.pending")}
          value={deductsPending ? formatDeduction(pendingAmount) : formatMoney(pendingAmount)}
          color="warning"
        />
      ) : null}
    </>
  );
}
