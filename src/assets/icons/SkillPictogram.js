import Svg, { G, Path, Rect } from "react-native-svg";

import { skillTones, tones } from "@/assets/theme";

const SHAPES = {
  helper: (
    <>
      <Path d="M9 24c3-8 8.5-13 15-13s12 5 15 13z" opacity="0.45" />
      <Path d="M4 25.5h40a1.5 1.5 0 0 1 1.3 2.2C41.5 34.5 34 39 24 39S6.5 34.5 2.7 27.7A1.5 1.5 0 0 1 4 25.5z" />
    </>
  ),
  karigar: (
    <>
      <G opacity="0.45">
        <Rect x="4" y="36" width="19" height="8" rx="1.5" />
        <Rect x="25" y="36" width="19" height="8" rx="1.5" />
        <Rect x="14.5" y="26" width="19" height="8" rx="1.5" />
      </G>
      <Path d="M3.5 21.5 22 9.5a2 2 0 0 1 2.6.4l5.6 7a1.6 1.6 0 0 1-.1 2.1l-3.2 3.5a2 2 0 0 1-1.5.6H4c-.9 0-1.2-1.1-.5-1.6z" />
      <Path
        d="m26 16 5-7h4"
        fill="none"
        stroke="currentColor"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="33" y="6" width="13" height="6" rx="3" />
    </>
  ),
  foreman: (
    <>
      <Path d="M7 31a17 17 0 0 1 11-16v16zM41 31a17 17 0 0 0-11-16v16z" opacity="0.45" />
      <Path d="M22 10h4a2.5 2.5 0 0 1 2.5 2.5V31h-9V12.5A2.5 2.5 0 0 1 22 10z" />
      <Rect x="3" y="32.5" width="42" height="6" rx="3" />
    </>
  ),
  supervisor: (
    <>
      <Rect x="9" y="8" width="30" height="36" rx="4" opacity="0.45" />
      <Rect x="17" y="4" width="14" height="8" rx="3" />
      <Path
        d="m16 27 6 6 11-12"
        fill="none"
        stroke="currentColor"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
};

export default function SkillPictogram({
  skill,
  size = 32,
  color = tones[skillTones[skill]].text,
}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" color={color} fill={color} aria-hidden>
      {SHAPES[skill]}
    </Svg>
  );
}
