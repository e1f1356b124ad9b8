import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getScreenPoint } from "../lib/camera";

/** Keeps the middle of the bottom edge of a view of constant `size` on `point` as the map moves. */
export default function MapAnchor({ point, size, liveCamera, viewport, children }) {
  const animatedStyle = useAnimatedStyle(() => {
    const camera = { x: liveCamera.x.get(), y: liveCamera.y.get(), zoom: liveCamera.zoom.get() };
    const { x, y } = getScreenPoint(point, camera, viewport);
    return { transform: [{ translateX: x - size.width / 2 }, { translateY: y - size.height }] };
  });

  return <Animated.View style={[styles.anchor, size, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, top: 0 },
});
