import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing, tones } from "@/assets/theme";
import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconTile from "@/components/IconTile";
import MetaItem from "@/components/MetaItem";
import Row from "@/components/Row";
import SectionHeader from "@/components/SectionHeader";
import { formatNumber } from "@/utils/money";

import { findNextStep, formatRating } from "../lib/ladder";

const MARKER_SIZE = 36;
const LEVEL_ICONS = { worker: "hammer", supervisor: "ribbon", manager: "people", ceo: "trophy" };

/** Each requirement has what it asks for, whether it is met, and where the worker stands. */
function listRequirements(t, step, progress) {
  const ratingShortfall = progress.ratingCount
    ? t("rewards.ladder.ratingNow", { rating: formatRating(progress.mRating, step.minRating) })
    : undefined;
  const requirements = [
    {
      label: t("rewards.ladder.days", { days: formatNumber(step.minDays) }),
      isMet: step.missingDays === 0,
      shortfall: t("rewards.ladder.daysLeft", { count: step.missingDays }),
    },
    {
      label: t("rewards.ladder.rating", { rating: step.minRating }),
      isMet: step.isRatingMet,
      shortfall: ratingShortfall,
    },
  ];
  const teamLed = { label: t("rewards.achievementGoal.team_lead"), isMet: progress.hasLedTeam };
  return step.needsTeamLed ? [...requirements, teamLed] : requirements;
}

function Checklist({ requirements }) {
  const { t } = useTranslation();

  return requirements.map(({ label, isMet, shortfall = t("rewards.ladder.notYet") }) => (
    <Row key={label} justify="space-between" wrap accessible>
      <MetaItem
        icon={isMet ? "checkmark-circle" : "ellipse-outline"}
        iconColor={isMet ? "success" : "muted"}
        color="body"
        label={label}
      />
      <AppText variant="metaStrong" color={isMet ? "success" : "primaryText"}>
        {isMet ? t("common.done") : shortfall}
      </AppText>
    </Row>
  ));
}

function LadderStep({ step, progress, isNext, isLast }) {
  const { t } = useTranslation();
  const requirements = listRequirements(t, step, progress);
  const upcomingTone = isNext ? "orange" : "grey";

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile
          icon={LEVEL_ICONS[step.level]}
          tone={step.isReached ? "violet" : upcomingTone}
          size={MARKER_SIZE}
          round
        />
        {isLast ? null : <View style={[styles.rail, step.isReached && styles.reachedRail]} />}
      </Column>
      <Column fill gap="xs" style={!isLast && styles.stepBody}>
        <Row wrap style={styles.stepTitle}>
          <AppText variant="cardTitle">{t(`common.level.${step.level}`)}</AppText>
          {step.isReached ? (
            <Badge
              tone={step.level === progress.level ? "violet" : "green"}
              icon={step.level === progress.level ? "ribbon" : "checkmark"}
              label={step.level === progress.level ? t("rewards.yourLevel") : t("common.done")}
            />
          ) : null}
        </Row>
        {isNext ? <Checklist requirements={requirements} /> : null}
        {!isNext && !step.isReached ? (
          <AppText variant="meta">{requirements.map(({ label }) => label).join(" · ")}</AppText>
        ) : null}
      </Column>
    </Row>
  );
}

export default function CareerLadder({ progress }) {
  const { t } = useTranslation();
  const { ladder } = progress;
  const nextStep = findNextStep(ladder);

  return (
    <>
      <SectionHeader title={t("rewards.ladder.title")} />
      <Card style={styles.card}>
        {ladder.map((step) => (
          <LadderStep
            key={step.level}
            step={step}
            progress={progress}
            isNext={step === nextStep}
            isLast={step === ladder.at(-1)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  rail: { flex: 1, width: 2, backgroundColor: colors.divider },
  reachedRail: { backgroundColor: tones.violet.solid },
  stepTitle: { marginTop: 6 },
  stepBody: { minHeight: MARKER_SIZE + spacing.lg, paddingBottom: spacing.lg },
});
