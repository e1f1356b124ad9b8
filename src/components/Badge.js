import { StyleSheet, View } from "react-native";

import { radius, spacing, tones } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";

export default function Badge({ label, icon, tone = "grey", style }) {
  const { fill, text } = tones[tone];
  // The outer row keeps the pill at its own width in a column and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={13} color={text} /> : null}
        <AppText variant="badge" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
