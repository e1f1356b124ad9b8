import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import IconTile from "@/components/IconTile";
import Row from "@/components/Row";

import { describeNextBonus } from "../lib/bonus";

export default function WalletCard({ wallet }) {
  const { t } = useTranslation();

  return (
    <Card onPress={() => router.push("/wallet")}>
      <Row gap="md">
        <IconTile icon="gift" tone="green" />
        <Column fill>
          <Row justify="space-between" wrap>
            <AppText variant="cardTitle">{t("rewards.wallet.title")}</AppText>
            <Amount paise={wallet.balance} />
          </Row>
          <AppText variant="meta">{describeNextBonus(t, wallet.nextBonus)}</AppText>
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Card>
  );
}
