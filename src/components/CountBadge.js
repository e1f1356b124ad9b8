import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";

import AppText from "./AppText";

const MAX_COUNT = 99;

export default function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color="white" maxFontSizeMultiplier={1.15}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
