/**
 * Playwright scrolls a target into view even inside `overflow: hidden`, which no finger can. In a
 * moving sheet that shifts the sheet's container and exposes its over-drag padding as a blank strip.
 */
export default function resetSheetScroll(page) {
  return page
    .getByRole("dialog")
    .last()
    .evaluate((dialog) => {
      for (let element = dialog; element; element = element.parentElement) element.scrollTop = 0;
    });
}
