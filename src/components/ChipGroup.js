import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";

import Chip from "./Chip";
import FieldFrame from "./FieldFrame";

/** A single choice among `options` ({ value, label, icon }). */
export default function ChipGroup({ options, value, onChange, label, hint, error, style }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
