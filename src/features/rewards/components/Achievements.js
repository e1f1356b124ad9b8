import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import IconTile from "@/components/IconTile";
import ListRow from "@/components/ListRow";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";
import SectionHeader from "@/components/SectionHeader";
import Sheet from "@/components/Sheet";
import TileGrid from "@/components/TileGrid";
import { formatMoney, formatNumber } from "@/utils/money";

import { ACHIEVEMENT_STYLES, getFraction, selectHighlights } from "../lib/achievements";

const HIGHLIGHT_COUNT = 4;

function describeAchievement(t, { kind, isUnlocked }) {
  const title = t(`rewards.achievementTitle.${kind}`);
  return isUnlocked ? title : t("rewards.locked", { title });
}

function AchievementTile({ achievement, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = achievement.isUnlocked
    ? ACHIEVEMENT_STYLES[achievement.kind]
    : { icon: "lock-closed", tone: "grey" };

  return (
    <Card
      gap="xs"
      aria-label={describeAchievement(t, achievement)}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <AppText variant="badge" align="center">
        {t(`rewards.achievementTitle.${achievement.kind}`)}
      </AppText>
    </Card>
  );
}

function AchievementRow({ achievement }) {
  const { t } = useTranslation();
  const { kind, isUnlocked, value, target } = achievement;
  const { icon, tone, unit } = ACHIEVEMENT_STYLES[kind];
  const title = t(`rewards.achievementTitle.${kind}`);
  const formatValue = unit === "paise" ? formatMoney : formatNumber;

  return (
    <ListRow
      icon={icon}
      tone={isUnlocked ? tone : "grey"}
      title={title}
      subtitle={t(`rewards.achievementGoal.${kind}`)}
      right={
        <Column accessible role="img" aria-label={describeAchievement(t, achievement)}>
          <Icon
            name={isUnlocked ? "checkmark-circle" : "lock-closed"}
            color={isUnlocked ? "success" : "muted"}
          />
        </Column>
      }
    >
      {unit && !isUnlocked ? (
        <Row>
          <Column fill>
            <ProgressBar percent={100 * getFraction(achievement)} label={title} />
          </Column>
          <AppText variant="caption">
            {t("rewards.outOf", { value: formatValue(value), total: formatValue(target) })}
          </AppText>
        </Row>
      ) : null}
    </ListRow>
  );
}

export default function Achievements({ achievements }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  const countLabel = t("rewards.outOf", {
    value: achievements.filter((achievement) => achievement.isUnlocked).length,
    total: achievements.length,
  });

  return (
    <>
      <SectionHeader
        title={t("rewards.achievements")}
        actionLabel={countLabel}
        onAction={openSheet}
      />
      <TileGrid columns={HIGHLIGHT_COUNT} minTileWidth={64}>
        {selectHighlights(achievements, HIGHLIGHT_COUNT).map((achievement) => (
          <AchievementTile key={achievement.kind} achievement={achievement} onPress={openSheet} />
        ))}
      </TileGrid>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("rewards.achievements")}
        subtitle={countLabel}
      >
        {achievements.map((achievement) => (
          <AchievementRow key={achievement.kind} achievement={achievement} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
