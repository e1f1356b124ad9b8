import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";

/** `gap` is a key of `spacing`. `fill` takes the remaining space of the parent. */
export default function Column({ gap, align, fill, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[styles.column, layout, fill && styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  // Text wraps in a column that is wider than its row.
  column: { maxWidth: "100%" },
  fill: { flex: 1 },
});
