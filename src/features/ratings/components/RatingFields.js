import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import FormTextField from "@/components/form/FormTextField";

import StarPicker from "./StarPicker";

export default function RatingFields({ control }) {
  const { t } = useTranslation();
  const rules = { required: t("ratings.tapStar") };
  const { field, fieldState } = useController({ control, name: "stars", rules });

  return (
    <>
      <Card>
        <AppText variant="heading" align="center">
          {t("ratings.question")}
        </AppText>
        <StarPicker
          label={t("ratings.question")}
          value={field.value}
          onChange={field.onChange}
          size={46}
        />
        <AppText
          variant="bodyStrong"
          align="center"
          color={fieldState.error ? "danger" : "muted"}
          role={fieldState.error ? "alert" : undefined}
        >
          {field.value ? t(`ratings.verdict.${field.value}`) : t("ratings.tapStar")}
        </AppText>
      </Card>
      <FormTextField
        control={control}
        name="comment"
        label={t("ratings.comment")}
        hint={t("ratings.commentHint")}
        multiline
      />
    </>
  );
}
