import { Text } from "react-native";

import { colors, typography } from "@/assets/theme";

/** `variant` is a key of `typography`; `color` is a key of `colors` or a value from the theme. */
export default function AppText({ variant = "body", color, align, style, ...textProps }) {
  return (
    <Text
      style={[
        typography[variant],
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
