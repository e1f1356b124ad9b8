import { StyleSheet } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";

import Icon from "./Icon";
import ListRow from "./ListRow";

export default function OptionCard({ selected = false, skill, tone, style, ...rowProps }) {
  const defaultTone = selected ? "orange" : "grey";

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      skill={skill}
      tone={tone ?? (skill ? undefined : defaultTone)}
      chevron={false}
      right={
        <Icon
          name={selected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={selected ? "primary" : "placeholder"}
        />
      }
      style={[styles.card, selected && styles.selected, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySelected },
});
