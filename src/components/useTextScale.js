import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

// Words in these languages are much wider than in English or Hindi.
const WORD_WIDTH_RATIOS = { ta: 1.35, kn: 1.25, te: 1.2 };

/** The width of a word in the current language and font scale, relative to English at 100%. */
export default function useTextScale() {
  const { i18n } = useTranslation();
  return useWindowDimensions().fontScale * (WORD_WIDTH_RATIOS[i18n.language] ?? 1);
}
