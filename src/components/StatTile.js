import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

import AppText from "./AppText";
import Card from "./Card";
import Column from "./Column";
import IconTile from "./IconTile";
import { useContext } from "react";
import { FullWidthTileContext } from "./contexts";

export default function StatTile({
  icon,
  tone,
  value,
  valueVariant = "heading",
  label,
  onPress,
  style,
}) {
  const isFullWidth = useContext(FullWidthTileContext);
  const align = isFullWidth ? "left" : "center";

  return (
    <Card
      gap={isFullWidth ? "md" : "xs"}
      onPress={onPress}
      accessible
      style={[styles.tile, isFullWidth && styles.fullWidthTile, style]}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : null}
      <Column style={styles.text}>
        <AppText variant={valueVariant} align={align}>
          {value}
        </AppText>
        <AppText variant="meta" align={align}>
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
  fullWidthTile: { flexDirection: "row", justifyContent: "center" },
  text: { alignSelf: "stretch", flexShrink: 1 },
});
