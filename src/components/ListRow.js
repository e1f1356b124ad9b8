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

/** `amount` holds the props of an Amount, which moves under the title in a narrow layout. */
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
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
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
        {amount && isNarrow ? <Amount {...amount} align="flex-start" /> : null}
      </Column>
      {value ? (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {amount && !isNarrow ? <Amount {...amount} /> : null}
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
  title: { flexShrink: 1 },
  value: { maxWidth: "40%" },
});
