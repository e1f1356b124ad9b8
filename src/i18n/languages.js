import { getLocales } from "expo-localization";

export const FALLBACK_LANGUAGE = "en";

export const LANGUAGES = [
  { code: "hi", nativeName: "हिन्दी", englishName: "Hindi" },
  { code: "en", nativeName: "English", englishName: "English" },
  { code: "mr", nativeName: "मराठी", englishName: "Marathi" },
  { code: "bn", nativeName: "বাংলা", englishName: "Bengali" },
  { code: "ta", nativeName: "தமிழ்", englishName: "Tamil" },
  { code: "te", nativeName: "తెలుగు", englishName: "Telugu" },
  { code: "kn", nativeName: "ಕನ್ನಡ", englishName: "Kannada" },
  { code: "gu", nativeName: "ગુજરાતી", englishName: "Gujarati" },
];

/** Returns the first of the device's languages that is in `LANGUAGES`, else `FALLBACK_LANGUAGE`. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some(({ code }) => code === languageCode),
  );
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}
