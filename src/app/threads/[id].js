import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { ChatRoom, MessagesSkeleton, useThread } from "@/features/chat";

export default function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useThread(id);

  if (query.data) return <ChatRoom key={id} thread={query.data} />;
  return (
    <Screen title={t("common.chat")} back>
      <QueryView query={query} skeleton={<MessagesSkeleton />} />
    </Screen>
  );
}
