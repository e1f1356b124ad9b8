import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";
import { formatFullDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

export default function WageGuidance({ control, guide }) {
  const { t } = useTranslation();
  const ratePerDay = useWatch({ control, name: "ratePerDay" });
  const { localRates, referenceRate, referenceDate } = guide;
  const isLow = ratePerDay !== null && ratePerDay < referenceRate;
  const reference = { amount: formatMoney(referenceRate), date: formatFullDate(referenceDate) };
  const localRange =
    localRates && [...new Set([localRates.low, localRates.high])].map(formatMoney).join("–");

  return (
    <>
      {localRange ? (
        <Notice icon="stats-chart" message={t("jobs.form.localRates", { range: localRange })} />
      ) : null}
      <Notice
        tone={isLow ? "amber" : "grey"}
        icon={isLow ? "warning" : "thumbs-up"}
        title={isLow ? t("jobs.form.belowFairWage") : undefined}
        message={t("jobs.form.referenceRate", reference)}
      />
    </>
  );
}
