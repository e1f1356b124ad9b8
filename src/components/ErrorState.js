import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

/** `error` is a normalised API error. `offline` is for a query that is paused with nothing cached. */
export default function ErrorState({ error, offline = false, onRetry, retrying, compact }) {
  const { t } = useTranslation();
  const isUnreachable = offline || Boolean(error?.isNetworkError);
  const fallbackMessage = offline ? t("common.offline.message") : t("common.error.message");

  return (
    <EmptyState
      icon={isUnreachable ? "cloud-offline" : "alert-circle"}
      tone={isUnreachable ? "grey" : "red"}
      title={offline ? t("common.offline.title") : t("common.error.title")}
      message={error?.message ?? fallbackMessage}
      actionLabel={onRetry ? t("common.retry") : undefined}
      actionIcon="refresh"
      actionLoading={retrying}
      onAction={() => onRetry()}
      compact={compact}
    />
  );
}
