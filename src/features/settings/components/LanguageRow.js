import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/ListRow";
import Sheet from "@/components/Sheet";
import { LanguagePicker } from "@/features/auth";
import usePreference from "@/hooks/usePreference";
import { LANGUAGES } from "@/i18n/languages";

export default function LanguageRow() {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference("language");
  const [isPicking, setIsPicking] = useState(false);

  function selectLanguage(code) {
    setLanguage(code);
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        tone="blue"
        title={t("settings.language")}
        value={LANGUAGES.find(({ code }) => code === language)?.nativeName}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        visible={isPicking}
        title={t("auth.chooseLanguage")}
        onClose={() => setIsPicking(false)}
      >
        <LanguagePicker value={language} onChange={selectLanguage} />
      </Sheet>
    </>
  );
}
