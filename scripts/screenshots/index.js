// Usage: npm run screenshots -- [area...] [--scene name] [--language ta] [--width 320] [--no-states]
const { spawnSync } = require("node:child_process");
const { parseArgs } = require("node:util");

const DEFAULT_VARIANTS = [
  { language: "en", width: 390 },
  { language: "hi", width: 320 },
];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: "string", multiple: true, default: [] },
    language: { type: "string" },
    width: { type: "string" },
    "no-states": { type: "boolean", default: false },
  },
});

const options = {
  areas: positionals,
  sceneNames: values.scene,
  hasStates: !values["no-states"],
  variants:
    values.language || values.width
      ? [{ language: values.language ?? "en", width: Number(values.width ?? 390) }]
      : DEFAULT_VARIANTS,
};

const { status } = spawnSync("npx", ["playwright", "test", "--config", __dirname], {
  env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
  stdio: "inherit",
});
process.exit(status);
