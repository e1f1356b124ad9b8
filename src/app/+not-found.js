import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t("auth.appName")} back>
      <EmptyState
        icon="compass"
        title={t("offline.notFoundTitle")}
        message={t("offline.notFoundMessage")}
        actionLabel={t("offline.goHome")}
        actionIcon="home"
        onAction={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
