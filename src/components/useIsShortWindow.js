import { useWindowDimensions } from "react-native";

const MIN_FULL_HEIGHT = 700;

/** True when a full-size illustration would push a screen's choices or action out of view. */
export default function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
