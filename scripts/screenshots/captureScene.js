import fs from "node:fs";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { expect } from "@playwright/test";
import i18next from "i18next";

import { findAccessibilityDefects, goOffline } from "../../test/e2e/support/browser";
import { findLayoutDefects } from "../../test/e2e/support/layout";

const I18N_DIRECTORY = path.resolve(__dirname, "../../src/i18n");
// Long enough for a sheet or a tab transition to finish.
const QUIET_PERIOD_MS = 600;
// A query is retried once, after 1 s, before it shows its error.
const RETRY_PERIOD_MS = 1_300;

/** Returns the app's `t` for `language`, so that a scene's steps work in every language. */
function createTranslator(language) {
  const directory = path.join(I18N_DIRECTORY, language);
  const translation = Object.fromEntries(
    fs
      .readdirSync(directory)
      .map((name) => [
        path.basename(name, ".json"),
        JSON.parse(fs.readFileSync(path.join(directory, name))),
      ]),
  );
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Returns a function that waits until `page` has had no request in flight for a quiet period. */
function trackRequests(page) {
  const requests = new Set();
  let lastActivityTime = Date.now();
  function finishRequest(request) {
    requests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", finishRequest).on("requestfailed", finishRequest);

  return async function waitUntilIdle(quietPeriodMs = QUIET_PERIOD_MS) {
    lastActivityTime = Date.now();
    await expect
      .poll(() => requests.size === 0 && Date.now() - lastActivityTime > quietPeriodMs, {
        intervals: [100],
      })
      .toBe(true);
  };
}

const failRequest = (route) =>
  route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });

/**
 * Renders `scene` in `state` ("content", "loading", "error" or "offline").
 * Returns its PNG `image` and its layout and accessibility `defects`.
 */
export async function captureScene({ openApp, backend }, { scene, user, data, variant, state }) {
  const t = createTranslator(variant.language);
  const route =
    typeof scene.route === "function" ? await scene.route({ backend, user, data }) : scene.route;
  let waitUntilIdle;

  const page = await openApp(route, {
    user,
    ...variant,
    locale: `${variant.language}-IN`,
    height: variant.width < 360 ? 640 : 844,
    ...scene.options,
    async beforeLoad(newPage) {
      waitUntilIdle = trackRequests(newPage);
      if (state === "loading") await newPage.route(`${backend.url}/**`, () => undefined);
      if (state === "error") await newPage.route(`${backend.url}/**`, failRequest);
    },
  });

  try {
    await page.waitForFunction(() => document.body.innerText.trim() !== "");
    if (state === "loading") await delay(QUIET_PERIOD_MS);
    else await waitUntilIdle(state === "error" ? RETRY_PERIOD_MS : QUIET_PERIOD_MS);

    if (scene.steps && (state === "content" || state === "offline")) {
      await scene.steps({ page, t, backend, user, data });
      await waitUntilIdle();
    }
    if (state === "offline") {
      await goOffline(page);
      await waitUntilIdle();
    }
    const image = await page.screenshot();
    const defects = await findLayoutDefects(page);
    // Labels, roles and colours are the same in every language.
    if (variant.language === "en") defects.push(...(await findAccessibilityDefects(page)));
    return { image, defects };
  } finally {
    await page.context().close();
  }
}
