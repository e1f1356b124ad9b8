import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import SectionHeader from "@/components/SectionHeader";

import NoWorkHistory from "./NoWorkHistory";
import WorkHistoryCard from "./WorkHistoryCard";

export default function RecentWork({ items }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t("rewards.history.title")}
        actionLabel={items.length > 0 ? t("common.seeAll") : null}
        onAction={() => router.push("/worker/work-history")}
      />
      {items.map((item) => (
        <WorkHistoryCard key={item.bookingId} item={item} />
      ))}
      {items.length === 0 ? (
        <Card>
          <NoWorkHistory compact />
        </Card>
      ) : null}
    </>
  );
}
