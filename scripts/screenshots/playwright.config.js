const baseConfig = require("../../playwright.config");

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  testMatch: "captureAreas.js",
  outputDir: "../../test-results/screenshots",
  workers: "100%",
  timeout: 40 * 60_000,
  expect: { timeout: 15_000 },
  use: { ...baseConfig.use, actionTimeout: 15_000, screenshot: "off" },
};
