import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import IconTile from "@/components/IconTile";
import Row from "@/components/Row";
import { formatMoney } from "@/utils/money";

export default function BoostHero({ store }) {
  const { t } = useTranslation();

  return (
    <HeroCard>
      <Row gap="md">
        <IconTile icon="flash" tone="hero" size={52} />
        <Column fill>
          <AppText variant="title" color="white" role="heading" aria-level={2}>
            {t(`rewards.product.${store.product}`)}
          </AppText>
        </Column>
      </Row>
      <AppText color="white">{t(`rewards.productEffect.${store.product}`)}</AppText>
      {store.price === null ? null : (
        <Row align="baseline" wrap>
          <AppText variant="moneyHero" color="white">
            {formatMoney(store.price)}
          </AppText>
          <AppText variant="label" color="white">
            {t("rewards.store.duration", { days: store.durationDays })}
          </AppText>
        </Row>
      )}
    </HeroCard>
  );
}
