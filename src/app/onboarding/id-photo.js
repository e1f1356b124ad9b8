import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IdPhotoScreen } from "@/features/profile";

const finishSignUp = () => router.replace("/");

export default function IdPhotoSetupScreen() {
  const { t } = useTranslation();
  return (
    <IdPhotoScreen
      subtitle={t("profile.step", { step: 2, total: 2 })}
      onSent={finishSignUp}
      onSkip={finishSignUp}
    />
  );
}
