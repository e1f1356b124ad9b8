import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import { PinCodeField } from "@/features/geo";

export default function SeekerFields({ control }) {
  const { t } = useTranslation();
  const required = { required: t("common.required") };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={required}
        label={t("profile.name")}
        icon="person"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="orgName"
        label={t("profile.orgName")}
        hint={t("profile.orgNameHint")}
        icon="business"
        autoCapitalize="words"
      />
      <PinCodeField control={control} rules={required} />
    </>
  );
}
