import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap for a view that fills the window. */
export default function useZoomGesture() {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset({ x, y }) {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -overflow * width, overflow * width),
      y: clamp(y, -overflow * height, overflow * height),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return { gesture, zoomStyle };
}
