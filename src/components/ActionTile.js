import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

import AppText from "./AppText";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

export default function ActionTile({ icon, tone, label, ...touchableProps }) {
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <IconTile icon={icon} tone={tone} size={48} />
      <AppText variant="badge" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs },
});
