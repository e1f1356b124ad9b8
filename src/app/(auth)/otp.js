import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import TextLink from "@/components/TextLink";
import { OTP_LENGTH, OtpInput, useCountdown, useRequestOtp, useVerifyOtp } from "@/features/auth";
import { formatPhone } from "@/utils/phone";
import useIsNarrowLayout from "@/components/useIsNarrowLayout";

const RESEND_WAIT_SECONDS = 30;

export default function OtpScreen() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { phone } = useLocalSearchParams();
  const [code, setCode] = useState("");
  const [refusal, setRefusal] = useState(null);
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_WAIT_SECONDS);
  const isLocked = refusal?.code === "otp_locked";

  function showRefusal(error) {
    if (error.isNetworkError || error.status >= 500) return false;
    setRefusal(error);
    setCode("");
    return true;
  }

  const verifyOtp = useVerifyOtp({ onError: showRefusal });
  const resendOtp = useRequestOtp({
    successMessage: t("auth.codeResent"),
    onSuccess() {
      setRefusal(null);
      setCode("");
      restartCountdown(RESEND_WAIT_SECONDS);
    },
    onError: showRefusal,
  });

  function changeCode(nextCode) {
    setCode(nextCode);
    setRefusal(null);
    if (nextCode.length === OTP_LENGTH && nextCode !== code)
      verifyOtp.mutate({ phone, code: nextCode });
  }

  if (!phone) return <Redirect href="/phone" />;
  return (
    <Screen
      title={t("auth.otpTitle")}
      back
      footer={
        <Button
          label={t("common.continue")}
          disabled={code.length < OTP_LENGTH}
          loading={verifyOtp.isPending}
          onPress={() => verifyOtp.mutate({ phone, code })}
        />
      }
    >
      <Card>
        <ListRow
          icon={isNarrow ? null : "chatbox-ellipses"}
          title={formatPhone(phone)}
          subtitle={t("auth.codeSent")}
          right={
            <TextLink label={t("auth.changeNumber")} onPress={() => router.dismissTo("/phone")} />
          }
        />
      </Card>
      <OtpInput
        label={t("auth.otp")}
        value={code}
        onChange={changeCode}
        editable={!isLocked}
        error={isLocked ? undefined : refusal?.message}
      />
      {isLocked ? <Notice tone="red" icon="lock-closed" message={refusal.message} /> : null}
      {resendSeconds > 0 && !isLocked ? (
        <AppText color="muted" align="center">
          {t("auth.resendIn", { seconds: resendSeconds })}
        </AppText>
      ) : null}
      {resendSeconds === 0 ? (
        <Button
          variant="ghost"
          icon="refresh"
          label={t("auth.resend")}
          loading={resendOtp.isPending}
          onPress={() => resendOtp.mutate(phone)}
        />
      ) : null}
    </Screen>
  );
}
