import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { resolvePreviewFile } from "./servers";

/**
 * Opens `route` in a new phone-size browser context, signed in as the account `user` if given.
 * Uncaught errors and render crashes are appended to `pageErrors`.
 */
export async function openPage(
  { browser, backend, previewUrl, pageErrors },
  route,
  {
    user,
    language = "en",
    width = 390,
    height = 844,
    fontScale = 1,
    hasDevTools = false,
    beforeLoad,
    ...options
  } = {},
) {
  const storage = {
    "sahul.dev.apiUrl": backend.url,
    "sahul.dev.hideTools": hasDevTools ? "" : "true",
    "sahul.dev.fontScale": String(fontScale),
    preferences: JSON.stringify({ language }),
    ...(user && { "sahul.sessionToken": user.token, user: JSON.stringify(await user.get("/me")) }),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height },
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...options,
  });
  context.on("close", await backend.followClock((now) => context.clock.setSystemTime(now)));

  const page = await context.newPage();
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  // The crash boundary catches a render error, which then reaches only the console.
  page.on("console", (message) => {
    if (message.type() === "error" && /^\w*Error: /.test(message.text()))
      pageErrors.push(message.text());
  });
  await beforeLoad?.(page);
  await page.goto(route);
  return page;
}

/** Cuts the network. The app's own files still load, as on a phone, so `page.reload()` works. */
export async function goOffline(page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, (route) =>
    route.fulfill({ path: resolvePreviewFile(new URL(route.request().url()).pathname) }),
  );
  // Chromium treats a fulfilled document as a public page, which needs this to call the test API.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}

/** Waits until the persisted query cache contains `text`; its writes are throttled. */
export async function waitForCachedText(page, text) {
  await page.waitForFunction((value) => localStorage.getItem("queryCache")?.includes(value), text);
}

/** Returns the `{ kind, text }` of each WCAG 2.1 A or AA violation on `page`. */
export async function findAccessibilityDefects(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    // A keyboard rule for browsers; a phone scrolls by touch.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({
      kind: id,
      text: `${html.slice(0, 200)}\n${failureSummary}`,
    })),
  );
}

export async function expectAccessible(page) {
  expect(await findAccessibilityDefects(page)).toEqual([]);
}
