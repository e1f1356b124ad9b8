import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import { PinCodeField } from "@/features/geo";

import SitePositionField from "./SitePositionField";

export default function SiteFields({ control, hasMap = false, onGpsFix }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("sites.name")}
        placeholder={t("sites.namePlaceholder")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t("sites.address")}
        placeholder={t("sites.addressPlaceholder")}
        autoComplete="street-address"
      />
      <PinCodeField control={control} hasLocationButton={false} />
      <SitePositionField control={control} hasMap={hasMap} onGpsFix={onGpsFix} />
    </>
  );
}
