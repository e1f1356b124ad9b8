export { colors, heroGradient, skillTones, tones } from "./colors";
export { radius, shadows, sizes, spacing } from "./layout";
export { typography } from "./typography";
