import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";
import { RewardCard, WalletSummary, useRewards, useWallet } from "@/features/rewards";

export default function WalletScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const rewardsQuery = useRewards();
  const wallet = walletQuery.data;

  return (
    <Screen
      title={t("rewards.wallet.title")}
      back
      scroll={false}
      footer={
        wallet?.balance > 0 ? (
          <Button
            label={t("rewards.wallet.redeem")}
            icon="cash"
            onPress={() => router.push("/support/new?kind=redeem")}
          />
        ) : null
      }
    >
      <PagedList
        // Until the balance has loaded, the list shows the state of that request.
        query={wallet ? rewardsQuery : walletQuery}
        onRefresh={() => invalidateTopics(["rewards"])}
        header={
          wallet ? (
            <>
              <WalletSummary wallet={wallet} />
              <SectionHeader title={t("rewards.wallet.entries")} />
            </>
          ) : null
        }
        skeleton={<SkeletonList count={3} hero={!wallet} />}
        empty={
          <EmptyState
            compact
            icon="gift"
            tone="green"
            title={t("rewards.wallet.emptyTitle")}
            message={t("rewards.wallet.emptyMessage")}
            actionLabel={t("rewards.findWork")}
            actionIcon="search"
            onAction={() => router.navigate("/worker/search")}
          />
        }
        renderItem={({ item }) => <RewardCard reward={item} />}
      />
    </Screen>
  );
}
