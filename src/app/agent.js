import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useSignOut } from "@/features/auth";

export default function AgentScreen() {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();

  return (
    <Screen title={t("auth.appName")}>
      <EmptyState
        icon="desktop"
        title={t("auth.agentTitle")}
        message={t("auth.agentMessage")}
        actionLabel={t("auth.signOut")}
        actionLoading={isPending}
        onAction={signOut}
      />
    </Screen>
  );
}
