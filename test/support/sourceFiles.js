import fs from "node:fs";
import path from "node:path";

export const SOURCE_DIRECTORY = path.resolve(__dirname, "../../src");

/** Returns `{ filePath, text }` for every JavaScript file in src; `filePath` is relative to it. */
export function readSourceFiles() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith(".js"))
    .map((filePath) => ({
      filePath,
      text: fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8"),
    }));
}
