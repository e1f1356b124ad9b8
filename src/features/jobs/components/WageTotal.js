import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import { countDays } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

export default function WageTotal({ control }) {
  const { t } = useTranslation();
  const { slots, ratePerDay, startDate, endDate } = useWatch({ control });
  const workerCount = slots ?? 0;
  const rate = ratePerDay ?? 0;
  const dayCount = Math.max(countDays(startDate, endDate), 0);
  const factors = [workerCount, t("common.dayCount", { count: dayCount }), formatMoney(rate)];

  return (
    <Amount
      align="flex-start"
      label={t("jobs.form.totalWages")}
      paise={workerCount * dayCount * rate}
      caption={factors.join(" × ")}
    />
  );
}
