import { expect, test } from "./support";
import { findLayoutDefects } from "./support/layout";
import { getVisibleText } from "./support/locators";

const SMALL_PHONE = { language: "ta", width: 320, height: 640, fontScale: 1.3 };
const SEEKER_PHONE = "9000000001";
const WORKER_PHONE = "9000000011";
const SITE_NAME = "Riverside Towers";

for (const [kind, html] of [
  ["broken word", '<p style="width: 40px; overflow-wrap: anywhere">Venkatanarasimha</p>'],
  ["truncated text", '<p style="width: 40px; overflow: hidden">Venkatanarasimha</p>'],
  ["overflowing text", '<div style="width: 40px"><p style="width: 90px">Karigar</p></div>'],
  ["small target", '<div role="button" style="width: 90px; height: 40px"></div>'],
]) {
  test(`the layout check reports "${kind}"`, async ({ page }) => {
    await page.setContent(html);
    expect(await findLayoutDefects(page)).toMatchObject([{ kind }]);
  });
}

test.describe("in Tamil at 320 wide and 130% font scale", () => {
  test.use({ isSeeded: true });

  for (const [role, phone, routes] of [
    ["worker", WORKER_PHONE, ["/worker/home", "/worker/my-work", "/worker/progress"]],
    ["builder", SEEKER_PHONE, ["/seeker/dashboard", "/seeker/attendance", "/seeker/payments"]],
  ]) {
    test(`the ${role}'s main screens have no layout defect`, async ({ backend, openApp }) => {
      const page = await openApp("/", { user: await backend.signIn(phone), ...SMALL_PHONE });
      for (const route of routes) {
        await page.goto(route);
        await expect(getVisibleText(page, SITE_NAME)).toBeVisible();
        await expect.poll(() => findLayoutDefects(page), { message: route }).toEqual([]);
      }
    });
  }

  test("text is drawn at the font scale", async ({ backend, openApp }) => {
    const user = await backend.signIn(SEEKER_PHONE);
    const page = await openApp("/sites", { user, ...SMALL_PHONE });
    await expect(getVisibleText(page, SITE_NAME)).toHaveCSS("font-size", `${16 * 1.3}px`);
  });
});
