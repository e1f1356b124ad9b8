import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import ListRow from "@/components/ListRow";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { RatingPrompt } from "@/features/ratings";
import {
  Achievements,
  CareerLadder,
  CareerStats,
  EarningsCard,
  LevelHero,
  NewLevelMoment,
  ProgressSkeleton,
  RecentWork,
  WalletCard,
  WorkRecordCard,
  useProgress,
} from "@/features/rewards";

export default function ProgressScreen() {
  const { t } = useTranslation();
  const query = useProgress();

  return (
    <Screen
      title={t("rewards.title")}
      right={
        <IconButton
          icon="settings-outline"
          label={t("common.openSettings")}
          onPress={() => router.push("/settings")}
        />
      }
      onRefresh={() => invalidateTopics(["rewards", "ratings"])}
    >
      <QueryView query={query} skeleton={<ProgressSkeleton />}>
        {(progress) => (
          <>
            <LevelHero progress={progress} />
            <EarningsCard months={progress.monthlyEarnings} amountDue={progress.amountDue} />
            <WalletCard wallet={progress.wallet} />
            <Achievements achievements={progress.achievements} />
            <CareerLadder progress={progress} />
            <CareerStats progress={progress} />
            <RatingPrompt />
            <RecentWork items={progress.recentWork} />
            <WorkRecordCard />
            <Card onPress={() => router.push("/store")}>
              <ListRow
                icon="flash"
                tone="amber"
                title={t("rewards.product.priority_listing")}
                subtitle={t("rewards.productEffect.priority_listing")}
                chevron
              />
            </Card>
            <NewLevelMoment level={progress.level} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
