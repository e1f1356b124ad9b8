import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function TextLink({ label, icon, color = "primaryText", style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
