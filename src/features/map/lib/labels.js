import { mapLabelStyles } from "@/assets/theme/mapColors";
import {
  containsBox,
  containsPoint,
  createBox,
  expandBox,
  getViewportBox,
  hasOverlap,
} from "./boxes";
import { getMetersPerPixel, getScreenPoint, getWorldSize, OVERSCAN } from "./camera";

const PLACE_CLASSES = [
  { kind: "city", minPopulation: 1_000_000, minZoom: 0 },
  { kind: "town", minPopulation: 200_000, minZoom: 0 },
  { kind: "town", minPopulation: 50_000, minZoom: 7 },
  { kind: "village", minPopulation: 1, minZoom: 8 },
  { kind: "locality", minPopulation: 0, minZoom: 8.5 },
];
const LABEL_SPACING = 14;
const DOT_SIZE = 6;
// Gaps in pixels between a place and its name. A town may step around the search centre's dot, and
// the largest place in view, which the user orients by, around the pins that crowd on it.
const GAPS = { locality: [4], town: [4, 16], largest: [4, 16, 28, 40, 56] };
const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
];
const CORNERS = [
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
];
const DUPLICATE_NAME_DISTANCE = 160;

/** react-native-svg cannot measure text before drawing it; this errs wide for system fonts. */
function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (const character of text) {
    if ("iljtfrI .,'()-".includes(character)) width += 0.36;
    else if ("mwMW".includes(character)) width += 0.92;
    else width += character >= "a" ? 0.59 : 0.72;
  }
  return width * fontSize;
}

/** Lists the boxes that a name may take, best first. A city is an area and has no dot to avoid. */
function listCandidateBoxes({ name, kind, anchor }, isLargest) {
  const { fontSize } = mapLabelStyles[kind];
  const width = estimateTextWidth(name, fontSize);
  const height = fontSize * 1.2;
  const gaps = isLargest ? GAPS.largest : (GAPS[kind] ?? GAPS.town);
  const directions = isLargest ? [...SIDES, ...CORNERS] : SIDES;
  const centers = gaps.flatMap((gap) =>
    directions.map(([x, y]) => ({
      x: anchor.x + x * (width / 2 + gap),
      y: anchor.y + y * (height / 2 + gap),
    })),
  );
  if (kind === "city") centers.unshift(anchor);
  return centers.map((center) => createBox(center, width, height));
}

function listCandidates(places, camera, viewport) {
  const canvasBox = expandBox(getViewportBox(viewport), OVERSCAN);
  const candidates = [];
  for (const { name, point, population } of places) {
    const { kind, minZoom } = PLACE_CLASSES.find((entry) => population >= entry.minPopulation);
    const anchor = getScreenPoint(point, camera, viewport);
    if (camera.zoom >= minZoom && containsPoint(canvasBox, anchor)) {
      candidates.push({ name, kind, population, anchor });
    }
  }
  return candidates.sort((first, second) => second.population - first.population);
}

function isDuplicate(first, second) {
  return (
    first.name === second.name &&
    Math.hypot(first.anchor.x - second.anchor.x, first.anchor.y - second.anchor.y) <
      DUPLICATE_NAME_DISTANCE
  );
}

/**
 * Places names, most populous first, clear of each other, of `obstacles` and of the viewport's
 * edges. Returns {name, kind, anchor, box, hasDot} in pixels of the viewport.
 */
export function placeLabels(places, camera, viewport, obstacles) {
  const viewportBox = getViewportBox(viewport);
  const labels = [];
  const labelBoxes = [];
  const overlapsLabel = (box) => labelBoxes.some((other) => hasOverlap(box, other));
  const overlapsObstacle = (box) => obstacles.some((other) => hasOverlap(box, other));
  const candidates = listCandidates(places, camera, viewport);
  const largest = candidates.find(({ anchor }) => containsPoint(viewportBox, anchor));

  for (const candidate of candidates) {
    const { name, kind, anchor } = candidate;
    const dotBox = createBox(anchor, DOT_SIZE, DOT_SIZE);
    if (overlapsLabel(dotBox)) continue;
    if (labels.some((label) => isDuplicate(label, candidate))) continue;

    const isInView = containsPoint(viewportBox, anchor);
    const box = listCandidateBoxes(candidate, candidate === largest).find(
      (option) =>
        (isInView ? containsBox(viewportBox, option) : !hasOverlap(viewportBox, option)) &&
        !overlapsLabel(option) &&
        !overlapsObstacle(option),
    );
    if (!box) continue;
    labels.push({ name, kind, anchor, box, hasDot: kind !== "city" && !overlapsObstacle(dotBox) });
    labelBoxes.push(expandBox(box, LABEL_SPACING));
  }
  return labels;
}

/** Returns the name of the place nearest to the camera and its distance, or null for no places. */
export function findNearestPlace(places, camera) {
  const metersPerUnit = getMetersPerPixel(camera) * getWorldSize(camera.zoom);
  let nearest = null;
  for (const { name, point } of places) {
    const meters = Math.hypot(point.x - camera.x, point.y - camera.y) * metersPerUnit;
    if (!nearest || meters < nearest.meters) nearest = { name, meters };
  }
  return nearest;
}
