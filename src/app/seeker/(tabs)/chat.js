import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ThreadListScreen } from "@/features/chat";

export default function SeekerChatScreen() {
  const { t } = useTranslation();

  return (
    <ThreadListScreen
      emptyState={{
        message: t("chat.list.seekerHint"),
        actionLabel: t("chat.list.seeJobs"),
        actionIcon: "briefcase",
        onAction: () => router.navigate("/seeker/jobs"),
      }}
    />
  );
}
