import { StyleSheet, Text } from "react-native";

import { colors, typography } from "@/assets/theme";

// Large text grows less with the font scale, so that an amount or a title stays on one line.
const LARGE_TEXT_MAX_SCALE = 1.1;

/** `variant` is a key of `typography`; `color` is a key of `colors` or a value from the theme. */
export default function AppText({ variant = "body", color, align, style, ...textProps }) {
  const isLarge = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      style={[
        styles.text,
        typography[variant],
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: "100%", flexShrink: 0 },
});
