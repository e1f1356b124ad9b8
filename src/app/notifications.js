import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import IconButton from "@/components/IconButton";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import {
  NotificationCard,
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadCounts,
} from "@/features/notifications";

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadCounts().notifications;
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const openSettings = () => router.push("/settings/notifications");

  return (
    <Screen
      title={t("notifications.title")}
      back
      scroll={false}
      right={
        <IconButton
          icon="options-outline"
          label={t("notifications.settings")}
          onPress={openSettings}
        />
      }
      footer={
        unreadCount > 0 ? (
          <Button
            label={t("notifications.markAllRead")}
            icon="checkmark-done"
            variant="secondary"
            loading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        ) : null
      }
    >
      <PagedList
        query={query}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            actionLabel={t("notifications.settings")}
            onAction={openSettings}
          />
        }
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}
