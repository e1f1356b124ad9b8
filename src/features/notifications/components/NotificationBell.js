import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/IconButton";

import useUnreadCounts from "../hooks/useUnreadCounts";

export default function NotificationBell() {
  const { t } = useTranslation();
  const { notifications } = useUnreadCounts();

  return (
    <IconButton
      icon="notifications-outline"
      label={t("notifications.title")}
      badgeCount={notifications}
      onPress={() => router.push("/notifications")}
    />
  );
}
