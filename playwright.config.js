const { execSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();

module.exports = defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.js",
  globalSetup: require.resolve("./test/e2e/support/exportPreview.js"),
  // Each test runs a server and a browser of its own.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
    screenshot: "only-on-failure",
  },
});
