import { expandBox, hasOverlap } from "./boxes";
import { getScreenPoint, getWorldSize, OVERSCAN } from "./camera";

const POLYGON_LAYERS = ["urbanAreas", "ocean", "lakes"];
const MIN_SEGMENT_PIXELS = 1.5;
const MIN_ROUNDED_PIXELS = 5;

const formatPoint = (x, y) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function projectShape(points, camera, viewport) {
  const kept = [];
  points.forEach((point, index) => {
    const screenPoint = getScreenPoint(point, camera, viewport);
    const isEndpoint = index === 0 || index === points.length - 1;
    if (isEndpoint || getDistance(kept[kept.length - 1], screenPoint) >= MIN_SEGMENT_PIXELS) {
      kept.push(screenPoint);
    }
  });
  return kept;
}

function formatTangentPoint(corner, neighbor, radius) {
  const ratio = Math.min(0.5, radius / getDistance(corner, neighbor));
  return formatPoint(
    corner.x + (neighbor.x - corner.x) * ratio,
    corner.y + (neighbor.y - corner.y) * ratio,
  );
}

/** The source geometry is coarse; rounding its corners makes a coast read as a coast. */
function formatShape(points, isClosed, radius) {
  const commands = points.map((point, index) => {
    const command = index === 0 ? "M" : "L";
    const corner = formatPoint(point.x, point.y);
    const previous = points[(index + points.length - 1) % points.length];
    const next = points[(index + 1) % points.length];
    const isLineEnd = !isClosed && (index === 0 || index === points.length - 1);
    const length = Math.min(getDistance(previous, point), getDistance(point, next));
    if (isLineEnd || length < MIN_ROUNDED_PIXELS) return command + corner;
    const start = formatTangentPoint(point, previous, radius);
    return `${command}${start}Q${corner} ${formatTangentPoint(point, next, radius)}`;
  });
  return commands.join("") + (isClosed ? "Z" : "");
}

/** Returns one SVG path per layer name, in pixels of the viewport. */
export function buildLayerPaths(tiles, camera, viewport) {
  const worldSize = getWorldSize(camera.zoom);
  const visibleBounds = expandBox(
    {
      left: camera.x - viewport.width / 2 / worldSize,
      top: camera.y - viewport.height / 2 / worldSize,
      right: camera.x + viewport.width / 2 / worldSize,
      bottom: camera.y + viewport.height / 2 / worldSize,
    },
    OVERSCAN / worldSize,
  );

  const paths = {};
  for (const { layers, buffer } of tiles) {
    // Corners made by the tile's clip are rounded too, which must stay within the tiles' overlap.
    const radius = (buffer * worldSize) / 2;
    for (const [name, shapes] of Object.entries(layers)) {
      const isClosed = POLYGON_LAYERS.includes(name);
      for (const { points, bounds } of shapes) {
        if (!hasOverlap(bounds, visibleBounds)) continue;
        const screenPoints = projectShape(points, camera, viewport);
        if (isClosed && screenPoints.length < 3) continue;
        paths[name] = (paths[name] ?? "") + formatShape(screenPoints, isClosed, radius);
      }
    }
  }
  return paths;
}

/** Returns grid lines `spacing` pixels apart that stay fixed to the ground as the map moves. */
export function buildGridPath(camera, viewport, spacing) {
  const origin = getScreenPoint({ x: 0, y: 0 }, camera, viewport);
  const right = viewport.width + OVERSCAN;
  const bottom = viewport.height + OVERSCAN;
  const getFirstLine = (offset) => offset + Math.ceil((-OVERSCAN - offset) / spacing) * spacing;

  let path = "";
  for (let x = getFirstLine(origin.x); x <= right; x += spacing) {
    path += `M${formatPoint(x, -OVERSCAN)}V${bottom}`;
  }
  for (let y = getFirstLine(origin.y); y <= bottom; y += spacing) {
    path += `M${formatPoint(-OVERSCAN, y)}H${right}`;
  }
  return path;
}
