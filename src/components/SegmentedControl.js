import { StyleSheet, View } from "react-native";

import { colors, radius, shadows, sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `options` are { value, label, icon, count }. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  error,
  style,
  "aria-label": accessibleName = label,
}) {
  return (
    <FieldFrame label={label} error={error} style={[styles.frame, style]}>
      <View role="tablist" aria-label={accessibleName} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? "text" : "muted";
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                {option.icon ? <Icon name={option.icon} size={17} color={color} /> : null}
                <AppText variant="label" color={color} align="center" style={styles.label}>
                  {option.count ? `${option.label} ${option.count}` : option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.divider,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button - spacing.xs,
  },
  selected: { ...shadows.raised, backgroundColor: colors.surface },
  label: { flexShrink: 1 },
});
