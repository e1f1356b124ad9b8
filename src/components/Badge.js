import { StyleSheet, View } from "react-native";

import { radius, skillTones, spacing, tones } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import SkillPictogram from "@/assets/icons/SkillPictogram";

/** Shows an Ionicons `icon` or the pictogram of a `skill` before `label`. */
export default function Badge({ label, icon, skill, tone = skillTones[skill] ?? "grey", style }) {
  const { fill, text } = tones[tone];
  // The outer row keeps the pill at its own width in a column and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {skill ? <SkillPictogram skill={skill} size={16} color={text} /> : null}
        {icon ? <Icon name={icon} size={13} color={text} /> : null}
        <AppText variant="badge" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
