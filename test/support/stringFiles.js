import fs from "node:fs";
import path from "node:path";

const I18N_DIRECTORY = path.resolve(__dirname, "../../src/i18n");

/** The Jest equivalent of src/i18n/stringFiles.js. */
export default function stringFiles(filePath) {
  return JSON.parse(fs.readFileSync(path.join(I18N_DIRECTORY, filePath), "utf8"));
}

stringFiles.keys = () =>
  fs
    .readdirSync(I18N_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith(".json"))
    .map((filePath) => `./${filePath}`);
