import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radius, shadows, sizes } from "@/assets/theme";

import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  filled: { fill: colors.canvas, icon: colors.text },
  plain: { fill: colors.transparent, icon: colors.text },
  raised: { fill: colors.surface, icon: colors.text, shadow: shadows.raised },
  primary: { fill: colors.primary, icon: colors.white },
  send: { fill: colors.ownBubble, icon: colors.white },
};

export default function IconButton({
  icon,
  label,
  variant = "filled",
  color,
  iconSize = 22,
  badgeCount,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const palette = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount ? t("common.labelWithNew", { label, total: badgeCount }) : label}
      style={[styles.button, { backgroundColor: palette.fill }, palette.shadow, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color ?? palette.icon} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  badge: { position: "absolute", top: 0, right: -2 },
});
