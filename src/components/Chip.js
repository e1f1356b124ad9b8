import { StyleSheet } from "react-native";

import { colors, radius, sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A toggle when `selected` is given, else a button. A chip that opens a sheet passes role="button". */
export default function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  role = selected === undefined ? "button" : "checkbox",
  style,
  ...touchableProps
}) {
  const color = selected ? "primaryText" : "text";

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={17} color={color} /> : null}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon ? <Icon name={trailingIcon} size={17} color={color} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySelected },
  label: { flexShrink: 1 },
});
