import { colors, heroGradient, tones } from "@/assets/theme";

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))("the %s tone is readable as a tint and as a fill", (_, tone) => {
  expect(getContrastRatio(tone.text, tone.fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  expect(getContrastRatio(colors.white, tone.solid)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(["text", "body", "muted", "placeholder", "primaryText", "success", "warning", "danger"])(
  "%s is readable on the canvas",
  (name) => {
    expect(getContrastRatio(colors[name], colors.canvas)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);

test.each([...heroGradient, colors.heroCircle])("white is readable on the hero's %s", (color) => {
  expect(getContrastRatio(colors.white, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
