import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { MessagesSkeleton, useThreadId } from "@/features/chat";

export default function OpenThreadScreen() {
  const { t } = useTranslation();
  const { jobId, workerId } = useLocalSearchParams();
  const query = useThreadId(jobId, workerId);

  return (
    <Screen title={t("common.chat")} back>
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {(threadId) => <Redirect href={`/threads/${threadId}`} />}
      </QueryView>
    </Screen>
  );
}
