import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { SiteFormScreen } from "@/features/sites";

export default function NewSiteScreen() {
  const { t } = useTranslation();
  return (
    <SiteFormScreen
      title={t("sites.add")}
      onSaved={(site) => router.replace(`/sites/${site.id}`)}
    />
  );
}
