import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, tones } from "@/assets/theme";
import { formatDatePattern } from "@/utils/dates";

import AppText from "./AppText";

export default function DateTile({ date, tone = "blue" }) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <AppText variant="money" color={text}>
        {formatDatePattern(date, "D")}
      </AppText>
      <AppText variant="badge" color={text} style={styles.month}>
        {formatDatePattern(date, "MMM")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  month: { marginTop: -spacing.xxs },
});
