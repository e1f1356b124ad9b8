import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";

export default function NoWorkHistory({ compact }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact={compact}
      icon="briefcase"
      title={t("rewards.history.emptyTitle")}
      message={t("rewards.history.emptyMessage")}
      actionLabel={t("rewards.findWork")}
      actionIcon="search"
      onAction={() => router.navigate("/worker/search")}
    />
  );
}
