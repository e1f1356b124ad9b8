import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormDateField from "@/components/form/FormDateField";
import FormSegmentedControl from "@/components/form/FormSegmentedControl";
import { DURATION_TYPES } from "@/utils/constants";
import { countDays, getToday } from "@/utils/dates";

import { getDefaultEndDate, getEndDate } from "../lib/jobFormValues";

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** A new first day keeps the job's length; a new duration type suggests one unless `isEdit`. */
export default function JobDateFields({ form: { control, setValue }, isEdit }) {
  const { t } = useTranslation();
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });

  function changeDurationType(durationType) {
    setValue("durationType", durationType, AS_USER_INPUT);
    if (!isEdit) setValue("endDate", getDefaultEndDate(startDate, durationType), AS_USER_INPUT);
  }

  function changeStartDate(nextDate) {
    setValue("startDate", nextDate, AS_USER_INPUT);
    setValue("endDate", getEndDate(nextDate, countDays(startDate, endDate)), AS_USER_INPUT);
  }

  return (
    <>
      <FormSegmentedControl
        control={control}
        name="durationType"
        label={t("jobs.form.durationType")}
        options={DURATION_TYPES.map((value) => ({
          value,
          label: t(`common.durationType.${value}`),
        }))}
        onChange={changeDurationType}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t("jobs.form.startDate")}
        minDate={getToday()}
        onChange={changeStartDate}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={t("jobs.form.endDate")}
        minDate={startDate}
      />
    </>
  );
}
