import { getLocales } from "expo-localization";

import stringFiles from "./stringFiles";

export const FALLBACK_LANGUAGE = "en";

const KNOWN_LANGUAGES = [
  { code: "hi", nativeName: "हिन्दी", englishName: "Hindi" },
  { code: "en", nativeName: "English", englishName: "English" },
  { code: "mr", nativeName: "मराठी", englishName: "Marathi" },
  { code: "bn", nativeName: "বাংলা", englishName: "Bengali" },
  { code: "ta", nativeName: "தமிழ்", englishName: "Tamil" },
  { code: "te", nativeName: "తెలుగు", englishName: "Telugu" },
  { code: "kn", nativeName: "ಕನ್ನಡ", englishName: "Kannada" },
  { code: "gu", nativeName: "ગુજરાતી", englishName: "Gujarati" },
];

/** The languages that have a directory of strings. */
export const LANGUAGES = KNOWN_LANGUAGES.filter(({ code }) =>
  stringFiles.keys().includes(`./${code}/common.json`),
);

/** Returns the first of the device's languages that has strings, else `FALLBACK_LANGUAGE`. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some(({ code }) => code === languageCode),
  );
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}
