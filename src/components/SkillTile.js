import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";

import AppText from "./AppText";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

export default function SkillTile({ skill, selected = false, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <IconTile skill={skill} />
      <AppText variant="badge" align="center">
        {t(`common.skill.${skill}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySelected },
});
