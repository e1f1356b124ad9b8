import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import QueryView from "@/components/QueryView";

import MessageRow from "./MessageRow";
import MessagesSkeleton from "./MessagesSkeleton";
import PhotoViewer from "./PhotoViewer";

export default function MessageList({ listRef, query, rows }) {
  const { t } = useTranslation();
  const [viewedSource, setViewedSource] = useState(null);

  if (rows.length === 0) {
    return (
      <View style={styles.placeholder}>
        <QueryView query={query} skeleton={<MessagesSkeleton />}>
          {() => (
            <EmptyState
              icon="chatbubbles"
              title={t("chat.emptyTitle")}
              message={t("chat.emptyMessage")}
            />
          )}
        </QueryView>
      </View>
    );
  }
  return (
    <>
      <PagedList
        ref={listRef}
        inverted
        query={query}
        items={rows}
        refreshControl={undefined}
        contentStyle={styles.content}
        renderItem={({ item }) => <MessageRow row={item} onOpenPhoto={setViewedSource} />}
      />
      {viewedSource ? (
        <PhotoViewer source={viewedSource} onClose={() => setViewedSource(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    justifyContent: "flex-end",
    padding: spacing.gutter,
    overflow: "hidden",
  },
  content: { gap: spacing.sm, paddingTop: spacing.md },
});
