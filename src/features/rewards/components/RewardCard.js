import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import useIsNarrowLayout from "@/components/useIsNarrowLayout";
import { formatFullDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import { REWARD_STYLES } from "../lib/rewardStyles";

export default function RewardCard({ reward }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isCredit = reward.amount > 0;
  const openLedger = () => router.push(`/bookings/${reward.bookingId}/ledger`);
  const signedAmount = (
    <AppText variant="money" color={isCredit ? "success" : "text"}>
      {`${isCredit ? "+" : "−"}${formatMoney(Math.abs(reward.amount))}`}
    </AppText>
  );

  return (
    <Card gap="sm" onPress={reward.type === "cashback" ? openLedger : undefined}>
      <ListRow
        {...REWARD_STYLES[reward.type]}
        title={t(`rewards.type.${reward.type}`)}
        subtitle={formatFullDate(reward.createdAt)}
        right={isNarrow ? null : signedAmount}
      >
        {isNarrow ? signedAmount : null}
      </ListRow>
      <AppText variant="meta">{reward.reason}</AppText>
    </Card>
  );
}
