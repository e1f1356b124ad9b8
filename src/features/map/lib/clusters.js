import { createBox } from "./boxes";
import { getWorldSize, MAX_ZOOM, projectPosition } from "./camera";

const PIN_HEIGHT = 48;
const PIN_PADDING = 24;
const PIN_CHARACTER_WIDTH = 8;

/** Returns the size of the touch target that fits the longest label of `markers`. */
export function getPinSize(markers) {
  const characterCount = Math.max(3, ...markers.map(({ label }) => label.length));
  return { width: PIN_PADDING + characterCount * PIN_CHARACTER_WIDTH, height: PIN_HEIGHT };
}

/** Returns the box of a pin whose tip is at `screenPoint`. */
export function getPinBox(screenPoint, { width, height }) {
  return createBox({ x: screenPoint.x, y: screenPoint.y - height / 2 }, width, height);
}

function hasPinOverlap(first, second, zoom, pinSize) {
  const worldSize = getWorldSize(zoom);
  return (
    Math.abs(first.x - second.x) * worldSize < pinSize.width &&
    Math.abs(first.y - second.y) * worldSize < pinSize.height
  );
}

/**
 * Groups the markers whose pins would overlap at `zoom`. A cluster sits on its first marker, so no
 * two clusters overlap and panning never regroups them. `isSeparable` is false when the markers
 * still overlap at MAX_ZOOM.
 */
export function clusterMarkers(markers, zoom, pinSize) {
  const clusters = [];
  for (const marker of markers) {
    const point = projectPosition(marker);
    const cluster = clusters.find((other) => hasPinOverlap(other.point, point, zoom, pinSize));
    if (cluster) {
      cluster.markers.push(marker);
      cluster.isSeparable ||= !hasPinOverlap(cluster.point, point, MAX_ZOOM, pinSize);
    } else {
      clusters.push({ id: marker.id, point, markers: [marker], isSeparable: false });
    }
  }
  return clusters;
}
