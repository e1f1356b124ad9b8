import { useWindowDimensions } from "react-native";

import useTextScale from "./useTextScale";

// A 320-wide phone falls below this in Tamil and Kannada, and in any language at 130% font scale.
const MIN_SCALED_WIDTH = 260;

/** True when a header has to drop its secondary icons and words to fit on its lines. */
export default function useIsCompactHeader() {
  return useWindowDimensions().width / useTextScale() < MIN_SCALED_WIDTH;
}
