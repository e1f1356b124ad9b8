import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radius, shadows, sizes, spacing, tones } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { fill: colors.primary, text: colors.white, shadow: shadows.primary },
  secondary: { fill: colors.surface, text: colors.text, border: colors.border },
  tonal: { fill: colors.primaryTile, text: colors.primaryText },
  inverse: { fill: colors.white, text: colors.primaryText },
  ghost: { fill: colors.transparent, text: colors.primaryText },
  success: { fill: tones.green.solid, text: colors.white },
  danger: { fill: colors.danger, text: colors.white },
  dangerOutline: { fill: colors.surface, text: colors.danger, border: colors.border },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  loading = false,
  disabled = false,
  flex,
  style,
  ...touchableProps
}) {
  const { fill, text, border = colors.transparent, shadow } = VARIANTS[variant];
  const isLarge = size === "large";

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        isLarge ? styles.large : styles.small,
        { backgroundColor: fill, borderColor: border },
        isLarge && !disabled && shadow,
        loading && styles.loading,
        // A flexible button is never narrower than its label, so long words do not break.
        flex && { flexGrow: flex, flexShrink: 1 },
        style,
      ]}
      {...touchableProps}
    >
      {loading ? <ActivityIndicator color={text} aria-hidden /> : null}
      {icon && !loading ? <Icon name={icon} size={isLarge ? 20 : 18} color={text} /> : null}
      <AppText
        variant={isLarge ? "cardTitle" : "label"}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minWidth: 72, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
