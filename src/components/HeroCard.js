import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { colors, heroGradient, radius, spacing } from "@/assets/theme";

export default function HeroCard({ style, children }) {
  return (
    <LinearGradient
      colors={heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.primary,
    overflow: "hidden",
  },
  circle: { position: "absolute", borderRadius: radius.pill, backgroundColor: colors.heroCircle },
  topCircle: { width: 160, height: 160, top: -70, right: -60 },
  bottomCircle: { width: 110, height: 110, bottom: -70, left: -50 },
});
