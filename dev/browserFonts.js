import { Asset } from "expo-asset";

const fontFiles = require.context(
  "../node_modules/@fontsource",
  true,
  /\/(roboto-latin(-ext)?|noto-sans-([a-z]+)-\3)-[4-9]00-normal\.woff2$/,
);
const unicodeRangeFiles = require.context("../node_modules/@fontsource", true, /unicode\.json$/);

/**
 * Gives the browser preview an Android phone's fonts. Every script joins the family "Roboto",
 * because that name is in react-native-web's system font stack.
 */
export function loadBrowserFonts() {
  for (const path of fontFiles.keys()) {
    const [, packageName, subset, weight] = path.match(/^\.\/(.+)\/files\/\1-(.+)-(\d+)-normal/);
    const unicodeRange = unicodeRangeFiles(`./${packageName}/unicode.json`)[subset];
    const { uri } = Asset.fromModule(fontFiles(path));
    document.fonts.add(new FontFace("Roboto", `url("${uri}")`, { weight, unicodeRange }));
  }
}
