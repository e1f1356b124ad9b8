import { StyleSheet, Text } from "react-native";

import { colors, typography } from "@/assets/theme";

// Large text grows less with the font scale, so that an amount or a title stays on one line.
export const LARGE_TEXT_MAX_SCALE = 1.1;

// Tamil letters are drawn larger and far wider than those of the other scripts at one font size.
const TAMIL_SCRIPT_PATTERN = /[\u0b80-\u0bff]/;
const TAMIL_FONT_SIZE_RATIO = 0.9;

// The space in "11 Jan", "39 m" or "7 slots", where a line must not break.
const NUMBER_SPACE_PATTERN = /\b(\d{1,2}) (?=[^\s\d·×])/g;

function getScriptStyle(text, fontSize) {
  if (typeof text !== "string" || !TAMIL_SCRIPT_PATTERN.test(text)) return null;
  const scaledSize = Math.round(fontSize * TAMIL_FONT_SIZE_RATIO);
  return { fontSize: Math.max(scaledSize, typography.caption.fontSize) };
}

/** `variant` is a key of `typography`; `color` is a key of `colors` or a value from the theme. */
export default function AppText({ variant = "body", color, align, style, children, ...textProps }) {
  const { fontSize } = typography[variant];
  const isLarge = fontSize >= typography.title.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      style={[
        styles.text,
        typography[variant],
        getScriptStyle(children, fontSize),
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === "string" ? children.replace(NUMBER_SPACE_PATTERN, "$1\u00a0") : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: "100%", flexShrink: 0 },
});
