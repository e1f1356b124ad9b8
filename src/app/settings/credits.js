import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { CreditList } from "@/features/settings";

export default function CreditsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t("settings.credits")} back>
      <Notice message={t("settings.creditsIntro")} />
      <CreditList />
    </Screen>
  );
}
