import { useWindowDimensions } from "react-native";

import { formatMoney } from "@/utils/money";

import AppText from "./AppText";
import Column from "./Column";

// At the end of a row, a long caption wraps instead of taking width from the title.
const TRAILING_CAPTION_WIDTH = 72;

/** An amount with an optional `label` above it and `caption` below it. */
export default function Amount({
  paise,
  label,
  caption,
  variant = "money",
  color,
  align = "flex-end",
}) {
  const { fontScale } = useWindowDimensions();
  const trailingCaptionStyle = { maxWidth: TRAILING_CAPTION_WIDTH * fontScale, textAlign: "right" };
  const detailColor = color === "white" ? "white" : "muted";
  return (
    <Column align={align}>
      {label ? (
        <AppText variant="meta" color={detailColor}>
          {label}
        </AppText>
      ) : null}
      <AppText variant={variant} color={color}>
        {formatMoney(paise)}
      </AppText>
      {caption ? (
        <AppText
          style={align === "flex-end" && trailingCaptionStyle}
          variant="meta"
          color={detailColor}
        >
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}
