import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";

/** Lays out buttons that have `flex` side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
});
