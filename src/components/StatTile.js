import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

import AppText from "./AppText";
import Card from "./Card";
import Column from "./Column";
import IconTile from "./IconTile";

export default function StatTile({
  icon,
  tone,
  value,
  valueVariant = "heading",
  label,
  onPress,
  style,
}) {
  return (
    <Card gap="xs" onPress={onPress} accessible style={[styles.tile, style]}>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : null}
      <Column style={styles.text}>
        <AppText variant={valueVariant} align="center">
          {value}
        </AppText>
        <AppText variant="meta" align="center">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: "stretch" },
});
