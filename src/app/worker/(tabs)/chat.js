import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ThreadListScreen } from "@/features/chat";

export default function WorkerChatScreen() {
  const { t } = useTranslation();

  return (
    <ThreadListScreen
      emptyState={{
        message: t("chat.list.workerHint"),
        actionLabel: t("chat.list.findWork"),
        actionIcon: "search",
        onAction: () => router.navigate("/worker/search"),
      }}
    />
  );
}
