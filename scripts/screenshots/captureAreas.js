import fs from "node:fs";
import path from "node:path";

import { expect, test } from "../../test/e2e/support";
import { captureScene } from "./captureScene";
import { writeContactSheets } from "./contactSheet";

const SCENES_DIRECTORY = path.join(__dirname, "scenes");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

const { areas, sceneNames, hasStates, variants } = JSON.parse(process.env.SCREENSHOT_OPTIONS);
const allAreas = fs.readdirSync(SCENES_DIRECTORY).map((name) => path.basename(name, ".js"));

/** Returns a function from a scene's `login` to its account, signing each one in only once. */
function createLoginResolver(backend, data) {
  const accountsByPhone = new Map();
  return async function resolveLogin(login) {
    if (!login) return undefined;
    if (typeof login === "function") return login({ backend, data });
    const { items } = await backend.get("/dev/logins");
    const phone = items.find(({ role, name }) => role === login || name === login)?.phone ?? login;
    if (!accountsByPhone.has(phone)) accountsByPhone.set(phone, await backend.signIn(phone));
    return accountsByPhone.get(phone);
  };
}

for (const area of areas.length > 0 ? areas : allAreas) {
  const { default: scenes, setUp, isSeeded = true, languages } = require(
    path.join(SCENES_DIRECTORY, area),
  );

  test.describe(() => {
    test.use({ isSeeded });

    test(area, async ({ browser, backend, openApp }) => {
      const data = await setUp?.({ backend });
      const resolveLogin = createLoginResolver(backend, data);
      const selectedScenes = scenes.filter(
        ({ name }) => sceneNames.length === 0 || sceneNames.includes(name),
      );

      for (const { name: variantName, ...variant } of variants) {
        if (languages && !languages.includes(variant.language)) continue;
        const shots = [];
        for (const scene of selectedScenes) {
          const user = await resolveLogin(scene.login);
          for (const state of ["content", ...((hasStates && scene.states) || [])]) {
            const label = state === "content" ? scene.name : `${scene.name}-${state}`;
            try {
              const { image, defects } = await captureScene(
                { openApp, backend },
                { scene, user, data, variant, state },
              );
              const imagePath = path.join(OUTPUT_DIRECTORY, area, `${label}-${variantName}.png`);
              fs.mkdirSync(path.dirname(imagePath), { recursive: true });
              fs.writeFileSync(imagePath, image);
              shots.push({ label, image });
              const unexpectedDefects = defects.filter(({ kind }) => kind !== scene.acceptedDefect);
              expect.soft(unexpectedDefects, `scene ${label} in ${variantName}`).toEqual([]);
            } catch (error) {
              expect.soft(error.message, `scene ${label} in ${variantName}`).toBeUndefined();
            }
          }
        }
        const pathPrefix = path.join(OUTPUT_DIRECTORY, `${area}-${variantName}`);
        console.log((await writeContactSheets(browser, shots, pathPrefix)).join("\n"));
      }
    });
  });
}
