import { useTranslation } from "react-i18next";

import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import { NoWorkHistory, WorkHistoryCard, WorkRecordCard, useWorkHistory } from "@/features/rewards";

export default function WorkHistoryScreen() {
  const { t } = useTranslation();
  const query = useWorkHistory();

  return (
    <Screen title={t("rewards.history.title")} back scroll={false}>
      <PagedList
        query={query}
        keyExtractor={(item) => item.bookingId}
        header={query.items.length > 0 ? <WorkRecordCard /> : null}
        empty={<NoWorkHistory />}
        renderItem={({ item }) => <WorkHistoryCard item={item} />}
      />
    </Screen>
  );
}
