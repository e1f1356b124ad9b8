import { StyleSheet, View } from "react-native";

import SkillPictogram from "@/assets/icons/SkillPictogram";
import { colors, radius, skillTones, tones } from "@/assets/theme";

import Icon from "./Icon";

const HERO_PALETTE = { fill: colors.heroTile, text: colors.white };

/** Shows an Ionicons `icon` or the pictogram of a `skill`. The tone "hero" is for a HeroCard. */
export default function IconTile({
  icon,
  skill,
  tone = skillTones[skill] ?? "orange",
  size = 44,
  round = false,
  style,
}) {
  const { fill, text } = tone === "hero" ? HERO_PALETTE : tones[tone];
  const borderRadius = round ? radius.pill : Math.min(radius.button, size / 3);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: fill },
        style,
      ]}
    >
      {skill ? (
        <SkillPictogram skill={skill} size={Math.round(size * 0.66)} color={text} />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
