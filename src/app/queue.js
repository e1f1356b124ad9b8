import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { QueueItemCard, useQueueItems } from "@/features/queue";

export default function QueueScreen() {
  const { t } = useTranslation();
  const items = useQueueItems();
  const hasWaitingItems = items.some(({ status }) => status !== "failed");

  return (
    <Screen title={t("offline.queueTitle")} back scroll={false}>
      <FlatList
        data={items}
        renderItem={({ item }) => <QueueItemCard item={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={hasWaitingItems ? <Notice message={t("offline.queueHint")} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t("offline.emptyTitle")}
            message={t("offline.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
