import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

const PULSE_DURATION_MS = 1400;

/** Pulses its placeholders with one animation and announces them as loading. */
export default function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const phase = useRef(new Animated.Value(0)).current;

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("common.loading")}
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
