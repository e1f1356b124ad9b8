import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `children` replace the `label` text, to make a whole row checkable. */
export default function Checkbox({ label, value = false, onChange, disabled, style, children }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={26}
        color={value ? "primary" : "placeholder"}
      />
      <Column fill>{children ?? <AppText color="text">{label}</AppText>}</Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
