import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { colors, radius } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import { getMetersPerPixel } from "../lib/camera";

/** A pin fixed in the middle of the map, in a ring that spans `radiusMeters` at every zoom. */
export default function SitePin({ radiusMeters, drawnCamera, liveCamera }) {
  const diameterAtZoomZero = (2 * radiusMeters) / getMetersPerPixel({ ...drawnCamera, zoom: 0 });
  const ringStyle = useAnimatedStyle(() => {
    const diameter = diameterAtZoomZero * 2 ** liveCamera.zoom.get();
    return { width: diameter, height: diameter };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Svg width={36} height={84} viewBox="-18 -42 36 84" style={styles.pin}>
        <Ellipse rx={7} ry={3} fill={mapColors.shadow} />
        <Path
          d="M0 0C-4-8-15-15-15-25a15 15 0 0 1 30 0C15-15 4-8 0 0Z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-25} r={5.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  ring: {
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: mapColors.checkInArea,
  },
  pin: { position: "absolute" },
});
