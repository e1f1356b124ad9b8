const SHOTS_PER_SHEET = 5;

/** Lays `shots` (`{ label, image }`) side by side. Returns the paths of the sheets it wrote. */
export async function writeContactSheets(browser, shots, pathPrefix) {
  const page = await browser.newPage({ viewport: { width: 3000, height: 900 } });
  const paths = [];
  for (let start = 0; start < shots.length; start += SHOTS_PER_SHEET) {
    const figures = shots.slice(start, start + SHOTS_PER_SHEET).map(
      ({ label, image }) => `
        <figure style="margin: 0">
          <figcaption style="font: bold 15px sans-serif; margin-bottom: 8px">${label}</figcaption>
          <img style="border-radius: 16px" src="data:image/png;base64,${image.toString("base64")}">
        </figure>`,
    );
    await page.setContent(
      `<main style="display: inline-flex; flex-wrap: wrap; gap: 16px; padding: 16px; background: #cfd5de">
        ${figures.join("")}
      </main>`,
    );
    paths.push(`${pathPrefix}-${paths.length + 1}.png`);
    await page.locator("main").screenshot({ path: paths.at(-1) });
  }
  await page.close();
  return paths;
}
