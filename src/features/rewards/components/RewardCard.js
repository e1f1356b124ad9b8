import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import { formatFullDate } from "@/utils/dates";
import { formatSignedMoney } from "@/utils/money";

import { REWARD_STYLES } from "../lib/rewardStyles";

export default function RewardCard({ reward }) {
  const { t } = useTranslation();
  const isCredit = reward.amount > 0;
  const openLedger = () => router.push(`/bookings/${reward.bookingId}/ledger`);

  return (
    <Card gap="sm" onPress={reward.type === "cashback" ? openLedger : undefined}>
      <ListRow
        {...REWARD_STYLES[reward.type]}
        title={t(`rewards.type.${reward.type}`)}
        subtitle={formatFullDate(reward.createdAt)}
        amount={{
          paise: reward.amount,
          format: formatSignedMoney,
          color: isCredit ? "success" : "text",
        }}
      />
      <AppText variant="meta">{reward.reason}</AppText>
    </Card>
  );
}
