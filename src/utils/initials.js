// Hermes has no Intl.Segmenter. A syllable is a letter, any consonants joined to it by a virama,
// and its vowel signs. The Tamil virama (U+0BCD) forms no conjunct, so it is left out.
const FIRST_SYLLABLE_PATTERN =
  /\p{L}(?:\p{M}?[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D]\u200D?\p{L})*\p{M}*/u;
const LATIN_PATTERN = /^[A-Za-z]/;

/** "Ramesh Kumar" → "RK". An Indic name gives its first syllable only, since two would read as a word. */
export function getInitials(name) {
  const syllables = name
    .split(/\s+/)
    .map((word) => word.match(FIRST_SYLLABLE_PATTERN)?.[0])
    .filter(Boolean);
  const [first = "", ...rest] = syllables;
  const last = rest.pop() ?? "";
  const isLatin = LATIN_PATTERN.test(first) && LATIN_PATTERN.test(last);
  return (isLatin ? first + last : first).toUpperCase();
}
