import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import StatTile from "@/components/StatTile";
import TileGrid from "@/components/TileGrid";
import useMe from "@/hooks/useMe";
import { formatNumber } from "@/utils/money";

export default function CareerStats({ progress }) {
  const { t } = useTranslation();
  const me = useMe();
  const openHistory = () => router.push("/worker/work-history");

  return (
    <TileGrid>
      <StatTile
        icon="calendar"
        tone="blue"
        value={formatNumber(progress.completedDays)}
        label={t("directory.daysWorked")}
        onPress={openHistory}
      />
      <StatTile
        icon="briefcase"
        tone="orange"
        value={formatNumber(progress.completedJobCount)}
        label={t("rewards.stats.jobs")}
        onPress={openHistory}
      />
      <StatTile
        icon="star"
        tone="amber"
        value={formatNumber(progress.ratingCount)}
        label={t("rewards.stats.ratings")}
        onPress={() => router.push(`/reviews/${me.id}`)}
      />
    </TileGrid>
  );
}
