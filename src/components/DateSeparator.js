import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";
import { formatRelativeDate } from "@/utils/dates";

import AppText from "./AppText";

export default function DateSeparator({ date }) {
  return (
    <View style={styles.pill}>
      <AppText variant="badge" color="body">
        {formatRelativeDate(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
