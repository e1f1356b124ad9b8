import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";

export default function ProgressHero({ percent, action }) {
  const { t } = useTranslation();

  return (
    <HeroCard>
      <Row wrap justify="space-between">
        <Column>
          <AppText variant="metaStrong" color="white">
            {t("sites.progress.done")}
          </AppText>
          <AppText variant="moneyHero" color="white">{`${percent}%`}</AppText>
        </Column>
        {action}
      </Row>
      <ProgressBar percent={percent} label={t("sites.progress.title")} tone="hero" />
    </HeroCard>
  );
}
