import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import IconTile from "@/components/IconTile";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import MetaItem from "@/components/MetaItem";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";
import { formatMoney } from "@/utils/money";

import { describeNextBonus } from "../lib/bonus";
import { REWARD_STYLES } from "../lib/rewardStyles";

export default function WalletSummary({ wallet }) {
  const { t } = useTranslation();
  const { amount, intervalDays, missingDays, minRating } = wallet.nextBonus;
  const nextBonusText = describeNextBonus(t, wallet.nextBonus);

  return (
    <>
      <HeroCard>
        <Row align="flex-start">
          <Column fill>
            <Amount
              paise={wallet.balance}
              label={t("rewards.wallet.balance")}
              variant="moneyHero"
              color="white"
              align="flex-start"
            />
          </Column>
          <IconTile icon="gift" tone="hero" />
        </Row>
        <ProgressBar
          tone="hero"
          percent={(100 * (intervalDays - missingDays)) / intervalDays}
          label={nextBonusText}
        />
        <MetaItem icon="flag" color="white" label={nextBonusText} />
      </HeroCard>
      <ListGroup>
        <ListRow
          {...REWARD_STYLES.cashback}
          title={t("rewards.type.cashback")}
          subtitle={t("rewards.wallet.cashbackRule", { percent: wallet.cashbackPercent })}
          amount={{ paise: wallet.cashbackAmount, variant: "cardTitle" }}
        />
        <ListRow
          {...REWARD_STYLES.bonus}
          title={t("rewards.type.bonus")}
          subtitle={t("rewards.wallet.bonusRule", {
            amount: formatMoney(amount),
            days: intervalDays,
            rating: minRating,
          })}
          amount={{ paise: wallet.bonusAmount, variant: "cardTitle" }}
        />
        {wallet.paidOutAmount > 0 ? (
          <ListRow
            {...REWARD_STYLES.payout}
            title={t("rewards.type.payout")}
            amount={{ paise: wallet.paidOutAmount, variant: "cardTitle" }}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
