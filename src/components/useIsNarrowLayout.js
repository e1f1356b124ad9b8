import { useWindowDimensions } from "react-native";

// A 360-wide phone falls below this at a font scale of 130%; a 320-wide one at 115%.
const MIN_SCALED_WIDTH = 290;

/** True when the window is too narrow, at the user's font scale, for three columns of text. */
export default function useIsNarrowLayout(minScaledWidth = MIN_SCALED_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minScaledWidth;
}
