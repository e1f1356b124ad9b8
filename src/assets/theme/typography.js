import { colors } from "./colors";

// Indic vowel signs are clipped below this ratio. Amounts hold only Latin digits and can be tighter.
const TEXT_LINE_HEIGHT_RATIO = 1.45;
const AMOUNT_LINE_HEIGHT_RATIO = 1.25;

function createTextStyle(fontSize, fontWeight, color, lineHeightRatio = TEXT_LINE_HEIGHT_RATIO) {
  return { fontSize, fontWeight, color, lineHeight: Math.ceil(fontSize * lineHeightRatio) };
}

export const typography = {
  display: createTextStyle(32, "900", colors.text),
  title: createTextStyle(22, "800", colors.text),
  heading: createTextStyle(18, "800", colors.text),
  cardTitle: createTextStyle(16, "700", colors.text),
  input: createTextStyle(16, "400", colors.text),
  body: createTextStyle(15, "400", colors.body),
  bodyStrong: createTextStyle(15, "700", colors.text),
  label: createTextStyle(14, "700", colors.body),
  meta: createTextStyle(13, "400", colors.muted),
  metaStrong: createTextStyle(13, "700", colors.text),
  caption: createTextStyle(12, "400", colors.muted),
  badge: createTextStyle(12, "700", colors.text),
  money: createTextStyle(20, "900", colors.text, AMOUNT_LINE_HEIGHT_RATIO),
  moneyLarge: createTextStyle(30, "900", colors.text, AMOUNT_LINE_HEIGHT_RATIO),
  moneyHero: createTextStyle(38, "900", colors.text, AMOUNT_LINE_HEIGHT_RATIO),
};
