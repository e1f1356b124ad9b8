import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, "dev/dist");

const FINGERPRINT_PATH = path.join(PREVIEW_DIRECTORY, "fingerprint");
const SOURCE_PATTERN = /^(src|dev|test\/fakes)\/|^(app\.config\.js|package-lock\.json)$/;

function computeFingerprint() {
  const hash = createHash("sha256");
  const filePaths = execFileSync("git", ["ls-files", "-z", "-co", "--exclude-standard"], {
    cwd: REPOSITORY_ROOT,
    encoding: "utf8",
  }).split("\0");
  for (const filePath of filePaths.filter((name) => SOURCE_PATTERN.test(name)).sort()) {
    const absolutePath = path.join(REPOSITORY_ROOT, filePath);
    if (fs.existsSync(absolutePath)) hash.update(filePath).update(fs.readFileSync(absolutePath));
  }
  return hash.digest("hex");
}

/** Exports the dev entry for the browser, unless its sources are unchanged since the last export. */
export default function exportPreview() {
  const fingerprint = computeFingerprint();
  if (
    fs.existsSync(FINGERPRINT_PATH) &&
    fs.readFileSync(FINGERPRINT_PATH, "utf8") === fingerprint
  ) {
    return;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: path.join(REPOSITORY_ROOT, "dev"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: undefined },
    stdio: ["ignore", "ignore", "inherit"],
  });
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}
