import { Asset } from "expo-asset";

const fontFiles = require.context(
  "../node_modules/@fontsource",
  true,
  /\/(roboto-latin(-ext)?|noto-sans-([a-z]+)-\3)-[4-9]00-normal\.woff2$/,
);

const JOINERS = "U+200C-200D";
const UNICODE_RANGES = {
  latin: "U+0000-00FF,U+2000-206F,U+2212",
  "latin-ext": "U+0100-017F,U+20A0-20C0",
  devanagari: `U+0900-097F,${JOINERS}`,
  bengali: `U+0980-09FF,${JOINERS}`,
  gujarati: `U+0A80-0AFF,${JOINERS}`,
  tamil: `U+0B80-0BFF,${JOINERS}`,
  telugu: `U+0C00-0C7F,${JOINERS}`,
  kannada: `U+0C80-0CFF,${JOINERS}`,
};

/**
 * Gives the browser preview an Android phone's fonts. Every script joins the family "Roboto",
 * because that name is in react-native-web's system font stack.
 */
export function loadBrowserFonts() {
  for (const path of fontFiles.keys()) {
    const [, , subset, weight] = path.match(/^\.\/(.+)\/files\/\1-(.+)-(\d+)-normal/);
    const unicodeRange = UNICODE_RANGES[subset];
    const { uri } = Asset.fromModule(fontFiles(path));
    document.fonts.add(new FontFace("Roboto", `url("${uri}")`, { weight, unicodeRange }));
  }
}
