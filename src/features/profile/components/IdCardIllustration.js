import Svg, { Circle, Path, Rect } from "react-native-svg";

import { colors } from "@/assets/theme";

/** An ID card inside a camera's frame marks. */
export default function IdCardIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 280 176" aria-hidden>
      <Path
        d="M30 46V30a12 12 0 0 1 12-12h16M222 18h16a12 12 0 0 1 12 12v16M250 130v16a12 12 0 0 1-12 12h-16M58 158H42a12 12 0 0 1-12-12v-16"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={48} y={34} width={184} height={108} rx={10} fill={colors.surface} />
      <Path d="M58 34h164a10 10 0 0 1 10 10v12H48V44a10 10 0 0 1 10-10z" fill={colors.primaryTab} />
      <Rect x={62} y={68} width={52} height={60} rx={8} fill={colors.primaryTile} />
      <Circle cx={88} cy={91} r={11} fill={colors.primary} />
      <Path d="M69 128v-3a19 19 0 0 1 38 0v3z" fill={colors.primary} />
      <Rect x={126} y={74} width={90} height={10} rx={5} fill={colors.placeholder} />
      <Rect x={126} y={94} width={72} height={8} rx={4} fill={colors.border} />
      <Rect x={126} y={112} width={82} height={8} rx={4} fill={colors.border} />
    </Svg>
  );
}
