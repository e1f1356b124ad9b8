import fs from "node:fs/promises";

import { test as baseTest, expect } from "@playwright/test";

import { createBackend } from "./backend";
import { openPage } from "./browser";
import { startApiServer, startPreviewServer } from "./servers";

export { PHOTO_PATH, SITE_POSITION } from "./backend";
export { expectAccessible, goOffline, goOnline, waitForCachedText } from "./browser";
export { expect };

export const test = baseTest.extend({
  /** `test.use({ isSeeded: true })` starts the server with the dev marketplace. */
  isSeeded: [false, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],

  /** A server and a database for this test alone. */
  async backend({ isSeeded }, use, testInfo) {
    const server = await startApiServer({ isSeeded });
    await use(createBackend(server.url));
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      const logPath = testInfo.outputPath("server.log");
      await fs.writeFile(logPath, server.getLog());
      await testInfo.attach("server log", { path: logPath });
    }
  },

  /** `openApp(route, options)` resolves to a page; see `openPage`. */
  async openApp({ browser, backend, previewUrl }, use) {
    const pageErrors = [];
    await use((route, options) =>
      openPage({ browser, backend, previewUrl, pageErrors }, route, options),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors, "uncaught page errors").toEqual([]);
  },
});
