import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormMoneyField from "@/components/form/FormMoneyField";
import FormSkillPicker from "@/components/form/FormSkillPicker";
import FormStepper from "@/components/form/FormStepper";
import FormTextField from "@/components/form/FormTextField";
import Notice from "@/components/Notice";
import { PinCodeField } from "@/features/geo";
import useMe from "@/hooks/useMe";

const MAX_EXPERIENCE_YEARS = 60;

export default function WorkerFields({ control, hasUpiField = false }) {
  const { t } = useTranslation();
  const me = useMe();
  const name = useWatch({ control, name: "name" });
  const losesVerification =
    me.workerProfile?.verification === "verified" && name.trim() !== me.name;
  const required = { required: t("common.required") };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={required}
        label={t("profile.name")}
        hint={t("profile.nameHint")}
        icon="person"
        autoComplete="name"
        autoCapitalize="words"
      />
      {losesVerification ? <Notice tone="amber" message={t("profile.nameChangeWarning")} /> : null}
      <FormSkillPicker
        control={control}
        name="skill"
        rules={{ required: t("profile.skillRequired") }}
        label={t("profile.skill")}
      />
      <FormStepper
        control={control}
        name="experienceYears"
        label={t("profile.experienceYears")}
        max={MAX_EXPERIENCE_YEARS}
      />
      <FormMoneyField
        control={control}
        name="dailyRate"
        rules={required}
        label={t("profile.dailyRate")}
      />
      <PinCodeField control={control} rules={required} />
      {hasUpiField ? (
        <FormTextField
          control={control}
          name="upiId"
          label={t("profile.upiId")}
          hint={t("profile.upiIdHint")}
          icon="qr-code"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
    </>
  );
}
