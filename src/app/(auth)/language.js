import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Screen from "@/components/Screen";
import { BrandHero, LanguagePicker } from "@/features/auth";
import usePreference from "@/hooks/usePreference";
import useIsShortWindow from "@/components/useIsShortWindow";

export default function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const [, setLanguage] = usePreference("language");
  const isShortWindow = useIsShortWindow();

  function confirmLanguage() {
    setLanguage(i18n.language);
    router.dismissTo("/phone");
  }

  return (
    <Screen
      header={null}
      footer={<Button label={t("common.continue")} onPress={confirmLanguage} />}
    >
      <BrandHero inline={isShortWindow} />
      <AppText variant="title" role="heading">
        {t("auth.chooseLanguage")}
      </AppText>
      <LanguagePicker value={i18n.language} onChange={setLanguage} />
    </Screen>
  );
}
