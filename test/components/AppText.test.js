import { render, screen } from "@testing-library/react-native";

import AppText from "@/components/AppText";

test.each([
  ["Tamil is set smaller than its variant", "title", "வேலை", 20],
  ["Tamil is never set below the caption size", "caption", "வேலை", 12],
  ["other scripts keep their variant's size", "title", "काम", 22],
])("%s", (_name, variant, text, expectedFontSize) => {
  render(<AppText variant={variant}>{text}</AppText>);
  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});

test.each([
  ["a day and its month", "from 11 Jan", "from 11\u00a0Jan"],
  ["a distance and its unit", "7:49 · 39 மீ", "7:49 · 39\u00a0மீ"],
])("a line cannot break between %s", (_name, text, expectedText) => {
  render(<AppText>{text}</AppText>);
  expect(screen.getByText(text).props.children).toBe(expectedText);
});
