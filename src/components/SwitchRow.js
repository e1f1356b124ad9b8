import { StyleSheet, View } from "react-native";

import { colors, radius, spacing, tones } from "@/assets/theme";

import Icon from "./Icon";
import ListRow from "./ListRow";

/** The whole row is the switch, so the track is drawn: a native Switch would be a second control inside it. */
export default function SwitchRow({ value = false, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      chevron={false}
      right={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb}>
            {value ? <Icon name="checkmark" size={16} color="success" /> : null}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.placeholder,
  },
  activeTrack: { alignItems: "flex-end", backgroundColor: tones.green.solid },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
