import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

/** A strip of chips or cards that scrolls to the screen's edges from inside its gutter. */
export default function HorizontalScroll({ gap = "sm", style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
