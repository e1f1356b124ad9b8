import Svg, { Path, Rect } from "react-native-svg";

import { colors } from "@/assets/theme";

export default function Logo({ size = 48, color = colors.primaryText }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill={color} aria-hidden>
      <Rect x="23" y="2" width="2" height="11" rx="1" />
      <Rect x="19.5" y="11" width="9" height="4.5" rx="1.5" />
      <Path d="M15.5 17h17a3 3 0 0 1 3 3v2.5h-23V20a3 3 0 0 1 3-3z" />
      <Path d="M12.7 24.3H24V46a1.3 1.3 0 0 1-1.15-.7z" />
      <Path d="M35.3 24.3H24V46a1.3 1.3 0 0 0 1.15-.7z" opacity="0.7" />
    </Svg>
  );
}
