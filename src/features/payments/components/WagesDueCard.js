import { useTranslation } from "react-i18next";

import { formatMoney } from "@/utils/money";

import AmountHero from "./AmountHero";

/** `totals` are those of all the seeker's sites, or of one. */
export default function WagesDueCard({ totals: { amountDue, workerCount, overdueCount } }) {
  const { t } = useTranslation();
  const captions = [
    t("common.workerCount", { count: workerCount }),
    overdueCount && t("payments.overdueCount", { total: overdueCount }),
  ];

  return (
    <AmountHero
      label={t("payments.wagesDue")}
      paise={amountDue}
      caption={captions.filter(Boolean).join(" · ")}
      spokenText={t("payments.speech.due", { amount: formatMoney(amountDue) })}
    />
  );
}
