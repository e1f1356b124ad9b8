import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import FormTextField from "@/components/form/FormTextField";
import PointList from "@/components/PointList";
import Screen from "@/components/Screen";
import { BrandHero, useRequestOtp } from "@/features/auth";
import { LANGUAGES } from "@/i18n/languages";

export default function PhoneScreen() {
  const { t, i18n } = useTranslation();
  const form = useForm({ defaultValues: { phone: "" } });
  const openOtpScreen = (phone) => router.push({ pathname: "/otp", params: { phone } });
  const requestOtp = useRequestOtp({
    form,
    onSuccess: (response, phone) => openOtpScreen(phone),
    onError(error, phone) {
      if (error.status !== 429) return false;
      // The code that was just sent to this number is still valid.
      if (error.code === "otp_resend_too_soon") openOtpScreen(phone);
      else form.setError("phone", { message: error.message });
      return true;
    },
  });
  const submit = form.handleSubmit(({ phone }) => requestOtp.mutate(phone));

  return (
    <Screen
      header={null}
      footer={<Button label={t("auth.getCode")} loading={requestOtp.isPending} onPress={submit} />}
    >
      <BrandHero
        compact
        right={
          <Button
            variant="inverse"
            size="small"
            icon="language"
            label={LANGUAGES.find(({ code }) => code === i18n.language).nativeName}
            onPress={() => router.push("/language")}
          />
        }
      />
      <AppText variant="title" role="heading">
        {t("auth.phoneTitle")}
      </AppText>
      <FormTextField
        control={form.control}
        name="phone"
        rules={{ required: t("common.required") }}
        label={t("auth.phone")}
        hint={t("auth.phoneHint")}
        prefix="+91"
        numeric
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <PointList
        points={[
          { icon: "people", tone: "blue", text: t("auth.benefit.direct") },
          { icon: "shield-checkmark", tone: "green", text: t("auth.benefit.verified") },
          { icon: "receipt", tone: "amber", text: t("auth.benefit.receipts") },
        ]}
      />
    </Screen>
  );
}
