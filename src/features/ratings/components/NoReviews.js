import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";

export default function NoReviews({ compact }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact={compact}
      icon="star"
      tone="amber"
      title={t("ratings.none.title")}
      message={t("ratings.none.message")}
    />
  );
}
