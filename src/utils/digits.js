// Code point of zero in Arabic-Indic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil,
// Telugu, Kannada and Malayalam. Each script's digits 0 to 9 are consecutive.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
];

function convertDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Replaces Indian-script digits with Latin digits and keeps every other character. */
export function normalizeDigits(text) {
  return Array.from(text, convertDigit).join("");
}

/** Returns only the digits of `text`, as Latin digits. */
export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, "");
}
