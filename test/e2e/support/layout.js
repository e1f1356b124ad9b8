// `findTextDefects` and `findSmallTargets` run in the page, so each is self-contained.

const MIN_TARGET_SIZE = 48;

/** Returns the words that wrap in their middle, are cut by an ellipsis, or leave their container. */
function findTextDefects() {
  const TOLERANCE_PX = 1.5;
  const WORD_PATTERN = /[\p{L}\p{M}\p{N}₹,]+/gu;
  const defects = [];

  function getRectangles(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOutsideContainer(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, position, display } = getComputedStyle(parent);
      if (display === "contents" || display === "inline") continue;
      if (overflowX === "auto") return false;
      const bounds = parent.getBoundingClientRect();
      if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
      if (position === "absolute") return false;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const words = [...node.data.matchAll(WORD_PATTERN)];
    if (words.length === 0 || element.closest("svg") || !element.checkVisibility()) continue;

    for (const { 0: word, index } of words) {
      const tops = getRectangles(node, index, index + word.length).map(({ top }) => top);
      const fontSize = Number.parseFloat(getComputedStyle(element).fontSize);
      if (Math.max(...tops) - Math.min(...tops) > fontSize) {
        defects.push({ kind: "broken word", text: word });
      }
    }
    const isClipping = getComputedStyle(element).overflow !== "visible";
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    if (isClipping && (scrollWidth > clientWidth || scrollHeight > clientHeight + 8)) {
      defects.push({ kind: "truncated text", text: node.data });
    }
    if (isOutsideContainer(element)) defects.push({ kind: "overflowing text", text: node.data });
  }
  return defects;
}

/** Returns the controls that are narrower or shorter than `minSize`. */
function findSmallTargets(minSize) {
  const roles = ["button", "link", "tab", "checkbox", "radio", "switch"];
  const selector = roles.map((role) => `[role=${role}]`).join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
      kind: "small target",
      text: `${ariaLabel ?? innerText} (${offsetWidth} × ${offsetHeight})`,
    }));
}

/** Returns the `{ kind, text }` of each layout defect on `page`, below the fold too. */
export async function findLayoutDefects(page) {
  return [
    ...(await page.evaluate(findTextDefects)),
    ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)),
  ];
}
