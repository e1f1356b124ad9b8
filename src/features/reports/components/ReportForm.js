import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChipGroup from "@/components/ChipGroup";
import DateField from "@/components/DateField";
import SelectField from "@/components/SelectField";
import { formatDateRange, getToday } from "@/utils/dates";

import { getPresetPeriod, PERIOD_PRESETS } from "../lib/periods";
import ReportCard from "./ReportCard";

export default function ReportForm({ sites, initialSiteId }) {
  const { t } = useTranslation();
  const today = getToday();
  const [siteId, setSiteId] = useState(initialSiteId ?? sites[0].id);
  const [preset, setPreset] = useState("thisMonth");
  const [period, setPeriod] = useState(() => getPresetPeriod(preset, today));

  function selectPreset(value) {
    setPreset(value);
    if (value !== "custom") setPeriod(getPresetPeriod(value, today));
  }

  return (
    <>
      <SelectField
        label={t("payments.site")}
        icon="business"
        options={sites.map((site) => ({ value: site.id, label: site.name }))}
        value={siteId}
        onChange={setSiteId}
      />
      <ChipGroup
        label={t("payments.reports.period")}
        hint={formatDateRange(period.startDate, period.endDate)}
        options={[...PERIOD_PRESETS, "custom"].map((value) => ({
          value,
          label: t(`payments.reports.preset.${value}`),
        }))}
        value={preset}
        onChange={selectPreset}
      />
      {preset === "custom" ? (
        <>
          <DateField
            label={t("payments.reports.startDate")}
            value={period.startDate}
            maxDate={period.endDate}
            onChange={(startDate) => setPeriod({ ...period, startDate })}
          />
          <DateField
            label={t("payments.reports.endDate")}
            value={period.endDate}
            minDate={period.startDate}
            maxDate={today}
            onChange={(endDate) => setPeriod({ ...period, endDate })}
          />
        </>
      ) : null}
      <ReportCard
        report="musterRoll"
        icon="calendar"
        tone="green"
        siteId={siteId}
        period={period}
      />
      <ReportCard
        report="wageRegister"
        icon="wallet"
        tone="orange"
        siteId={siteId}
        period={period}
      />
    </>
  );
}
