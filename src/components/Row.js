import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";

/** `gap` is a key of `spacing`. */
export default function Row({ gap = "sm", align = "center", justify, wrap, style, ...viewProps }) {
  const layout = { columnGap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap", rowGap: spacing.xs },
});
