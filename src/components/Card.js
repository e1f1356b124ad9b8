import { StyleSheet, View } from "react-native";

import { colors, radius, shadows, spacing } from "@/assets/theme";

import Touchable from "./Touchable";

export default function Card({ variant = "raised", gap = "md", onPress, style, ...props }) {
  const cardStyle = [styles.card, styles[variant], { gap: spacing[gap] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, borderRadius: radius.card, backgroundColor: colors.surface },
  raised: shadows.card,
  inset: { backgroundColor: colors.canvas },
  outlined: { borderWidth: 1, borderColor: colors.divider },
});
