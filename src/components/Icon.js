import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "@/assets/theme";

import getScreenReaderProps from "./getScreenReaderProps";

// An icon is a Text, which ignores `aria-hidden` on a phone in React Native 0.81.
const HIDDEN_PROPS = { "aria-hidden": true, ...getScreenReaderProps(true) };

/** Decorative: the surrounding control or text carries the accessible name. */
export default function Icon({ name, size = 20, color = "body", style }) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      {...HIDDEN_PROPS}
    />
  );
}
