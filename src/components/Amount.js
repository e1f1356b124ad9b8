import { formatMoney } from "@/utils/money";

import AppText from "./AppText";
import Column from "./Column";

/** An amount with an optional `label` above it and `caption` below it. */
export default function Amount({
  paise,
  label,
  caption,
  variant = "money",
  color,
  align = "flex-end",
}) {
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
        <AppText variant="meta" color={detailColor}>
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}
