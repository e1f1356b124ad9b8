import { useTranslation } from "react-i18next";

import Screen from "@/components/Screen";
import { PrivacyNotice } from "@/features/settings";

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t("settings.privacy")} back>
      <PrivacyNotice />
    </Screen>
  );
}
