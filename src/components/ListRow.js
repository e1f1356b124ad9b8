import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/assets/theme";

import Amount from "./Amount";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Row from "./Row";
import Touchable from "./Touchable";
import useIsNarrowLayout from "./useIsNarrowLayout";

// A title with a word of 13 letters, or of 25 characters in all, needs this width beside an amount.
const LONG_TITLE_PATTERN = /\S{13}|.{25}/;
const LONG_TITLE_MIN_WIDTH = 360;

/** `amount` holds the props of an Amount, which moves under the title when they do not both fit. */
export default function ListRow({
  title,
  titleAccessory,
  subtitle,
  icon,
  skill,
  tone,
  left,
  right,
  value,
  amount,
  onPress,
  chevron = Boolean(onPress),
  destructive = false,
  style,
  children,
  ...containerProps
}) {
  const isNarrow = useIsNarrowLayout();
  const isNarrowForLongTitle = useIsNarrowLayout(LONG_TITLE_MIN_WIDTH);
  const isAmountStacked = LONG_TITLE_PATTERN.test(title) ? isNarrowForLongTitle : isNarrow;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.row, isNarrow && styles.narrowRow, style]}
      {...containerProps}
    >
      {left}
      {icon || skill ? (
        <IconTile icon={icon} skill={skill} tone={destructive ? "red" : tone} />
      ) : null}
      <Column fill>
        <Row gap="xs">
          <AppText variant="cardTitle" color={destructive ? "danger" : "text"} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </Row>
        {subtitle ? <AppText variant="meta">{subtitle}</AppText> : null}
        {children}
        {amount && isAmountStacked ? <Amount {...amount} inline /> : null}
      </Column>
      {value ? (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {amount && !isAmountStacked ? <Amount {...amount} /> : null}
      {right}
      {chevron ? <Icon name="chevron-forward" color="muted" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  narrowRow: { gap: spacing.sm },
  title: { flexShrink: 1 },
  value: { maxWidth: "40%" },
});
