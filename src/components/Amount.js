import { StyleSheet, View, useWindowDimensions } from "react-native";

import { spacing } from "@/assets/theme";
import { formatMoney } from "@/utils/money";

import AppText from "./AppText";

// At the end of a row, a long caption wraps instead of taking width from the title.
const TRAILING_CAPTION_WIDTH = 88;

/** An amount with an optional `label` above it and `caption` below it; `inline` puts them beside it. */
export default function Amount({
  paise,
  format = formatMoney,
  label,
  caption,
  variant = "money",
  color,
  align = "flex-end",
  inline = false,
}) {
  const { fontScale } = useWindowDimensions();
  const trailingCaptionStyle = { maxWidth: TRAILING_CAPTION_WIDTH * fontScale, textAlign: "right" };
  const detailColor = color === "white" ? "white" : "muted";
  return (
    <View style={inline ? styles.inline : { alignItems: align }}>
      {label ? (
        <AppText variant="meta" color={detailColor}>
          {label}
        </AppText>
      ) : null}
      <AppText variant={variant} color={color}>
        {format(paise)}
      </AppText>
      {caption ? (
        <AppText
          style={!inline && align === "flex-end" && trailingCaptionStyle}
          variant="meta"
          color={detailColor}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
});
