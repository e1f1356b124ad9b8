import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import Icon from "@/components/Icon";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";

import { findNextStep, formatRating, getDaysPercent } from "../lib/ladder";

// Below this window width the level and the rating share a row only in smaller type.
const NARROW_WINDOW_WIDTH = 360;

function describeNextStep(t, step) {
  if (!step) return t("rewards.next.top");
  const level = t(`common.level.${step.level}`);
  if (step.missingDays > 0) return t("rewards.next.days", { count: step.missingDays, level });
  if (!step.isRatingMet) return t("rewards.next.rating", { rating: step.minRating, level });
  return t("rewards.next.team", { level });
}

export default function LevelHero({ progress }) {
  const { t } = useTranslation();
  const valueVariant = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? "title" : "display";
  const nextStep = findNextStep(progress.ladder);
  const nextStepText = describeNextStep(t, nextStep);

  return (
    <HeroCard>
      <Row align="flex-start" wrap>
        <Column>
          <AppText variant="metaStrong" color="white">
            {t("rewards.yourLevel")}
          </AppText>
          <AppText variant={valueVariant} color="white">
            {t(`common.level.${progress.level}`)}
          </AppText>
        </Column>
        <Column style={styles.rating}>
          <AppText variant="metaStrong" color="white" align="right">
            {t("rewards.mRating")}
          </AppText>
          <Row gap="xs" justify="flex-end">
            <Icon name={progress.ratingCount ? "star" : "star-outline"} size={24} color="white" />
            <AppText variant={valueVariant} color="white">
              {progress.ratingCount
                ? formatRating(progress.mRating, nextStep?.minRating)
                : t("common.new")}
            </AppText>
          </Row>
        </Column>
      </Row>
      <ProgressBar
        tone="hero"
        percent={nextStep ? getDaysPercent(nextStep) : 100}
        label={nextStepText}
      />
      <AppText variant="label" color="white">
        {nextStepText}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  rating: { marginLeft: "auto" },
});
