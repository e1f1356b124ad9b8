import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";

import { colors, spacing } from "@/assets/theme";

import Column from "./Column";
import Notice from "./Notice";
import QueryView from "./QueryView";
import SkeletonList from "./SkeletonList";
import usePullToRefresh from "./usePullToRefresh";

function getItemId(item) {
  return item.id;
}

function PagingFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t("common.loading")}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="red"
        message={query.error.message}
        actionLabel={t("common.retry")}
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

/** A virtualised list with every state. `query` is a paged query, or any query when `items` is given. */
export default function PagedList({
  query,
  items = query.items,
  header,
  footer,
  empty,
  skeleton = <SkeletonList />,
  onRefresh = () => query.refetch(),
  contentStyle,
  ...flatListProps
}) {
  const refreshControl = usePullToRefresh(onRefresh);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemId}
      ListHeaderComponent={header ? <Column gap="md">{header}</Column> : null}
      ListEmptyComponent={
        <Column style={styles.placeholder}>
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </Column>
      }
      ListFooterComponent={
        <Column gap="md">
          <PagingFooter query={query} />
          {footer}
        </Column>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Android would detach a focused input whose row the keyboard pushes out of view.
      removeClippedSubviews={false}
      windowSize={9}
      contentContainerStyle={[styles.content, contentStyle]}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xs },
  placeholder: { flexGrow: 1 },
  spinner: { padding: spacing.md },
});
