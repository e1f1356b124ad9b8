import { getMetersPerPixel } from "./camera";

export const MAX_SCALE_WIDTH = 80;

/** Returns the longest round distance (1, 2 or 5 × 10ⁿ m) that fits MAX_SCALE_WIDTH, and its width. */
export function getScale(camera) {
  const metersPerPixel = getMetersPerPixel(camera);
  const maxMeters = metersPerPixel * MAX_SCALE_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = [5, 2, 1].find((factor) => factor * magnitude <= maxMeters) * magnitude;
  return { meters, width: meters / metersPerPixel };
}
