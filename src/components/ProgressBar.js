import { StyleSheet, View } from "react-native";

import { colors, radius, tones } from "@/assets/theme";

import AppText from "./AppText";
import Row from "./Row";

/** `percent` is 0 to 100. `label` is the accessible name. The tone "hero" is for a HeroCard. */
export default function ProgressBar({ percent, label, tone = "orange", showPercent = false }) {
  const value = Math.round(Math.min(Math.max(percent, 0), 100));
  const isHero = tone === "hero";
  const fill = { width: `${value}%`, backgroundColor: isHero ? colors.white : tones[tone].solid };

  return (
    <Row
      gap="md"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
    >
      <View style={[styles.track, isHero && styles.heroTrack]}>
        <View style={[styles.fill, fill]} />
      </View>
      {showPercent ? (
        <AppText variant="metaStrong" color={isHero ? "white" : "text"}>{`${value}%`}</AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.divider },
  heroTrack: { backgroundColor: colors.heroTile },
  fill: { height: "100%", borderRadius: radius.pill },
});
