// Usage: npm run screenshots -- [area...] [--scene name] [--variant ta-320-x1.3] [--no-states]
const { spawnSync } = require("node:child_process");
const { parseArgs } = require("node:util");

const DEFAULT_VARIANTS = ["en-390", "ta-320", "hi-320"];
const VARIANT_PATTERN = /^(?<language>[a-z]{2})-(?<width>\d+)(-x(?<fontScale>[\d.]+))?$/;

function parseVariant(name) {
  const match = VARIANT_PATTERN.exec(name);
  if (!match) throw new Error(`--variant "${name}" is not <language>-<width>[-x<font scale>]`);
  const { language, width, fontScale = 1 } = match.groups;
  return { name, language, width: Number(width), fontScale: Number(fontScale) };
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: "string", multiple: true, default: [] },
    variant: { type: "string", multiple: true, default: DEFAULT_VARIANTS },
    "no-states": { type: "boolean", default: false },
  },
});

const options = {
  areas: positionals,
  sceneNames: values.scene,
  hasStates: !values["no-states"],
  variants: values.variant.map(parseVariant),
};

const { status } = spawnSync("npx", ["playwright", "test", "--config", __dirname], {
  env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
  stdio: "inherit",
});
process.exit(status);
