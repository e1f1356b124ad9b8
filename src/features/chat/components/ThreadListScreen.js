import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";

import useThreads from "../hooks/useThreads";
import ThreadCard from "./ThreadCard";

/** The Chat tab. `emptyState` holds the role's own EmptyState props. */
export default function ThreadListScreen({ emptyState }) {
  const { t } = useTranslation();
  const query = useThreads();

  return (
    <Screen title={t("common.chat")} scroll={false}>
      <PagedList
        query={query}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={<EmptyState icon="chatbubbles" title={t("chat.list.emptyTitle")} {...emptyState} />}
        renderItem={({ item }) => (
          <ThreadCard thread={item} onPress={() => router.push(`/threads/${item.id}`)} />
        )}
      />
    </Screen>
  );
}
