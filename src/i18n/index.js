// Hermes has no Intl.PluralRules, and i18next reads it during init.
import "intl-pluralrules";

import i18n from "i18next";
import { initReactI18next } from "react-i18next";

import { FALLBACK_LANGUAGE } from "./languages";
import stringFiles from "./stringFiles";

/** Returns `{ [area]: strings }` for every `<language>/<area>.json`. */
function loadStrings(language) {
  const prefix = `./${language}/`;
  return Object.fromEntries(
    stringFiles
      .keys()
      .filter((path) => path.startsWith(prefix))
      .map((path) => [path.slice(prefix.length, -".json".length), stringFiles(path)]),
  );
}

const bundledBackend = {
  type: "backend",
  init() {},
  read: (language, namespace, callback) => callback(null, loadStrings(language)),
};

i18n
  .use(bundledBackend)
  .use(initReactI18next)
  .init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

export default i18n;
