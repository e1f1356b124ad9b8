import { geoMercator } from "d3-geo";

// A point is {x, y} in Web Mercator, with the world as the unit square and y growing southwards.
// A camera is the point at the middle of the viewport plus a zoom; a viewport is {width, height}.

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 16;
export const EARTH_RADIUS_METERS = 6371008.8;
/** Pixels drawn beyond each edge of the viewport, which a drag reveals before the next redraw. */
export const OVERSCAN = 160;

const unitProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function projectPosition({ lat, lng }) {
  const [x, y] = unitProjection([lng, lat]);
  return { x, y };
}

export function unprojectPoint({ x, y }) {
  const [lng, lat] = unitProjection.invert([x, y]);
  return { lat, lng };
}

const COVERAGE_MIN = projectPosition({ lat: 38, lng: 67 });
const COVERAGE_MAX = projectPosition({ lat: 5.5, lng: 98.5 });

// A worklet captures what it calls when it is defined, so callees come first in this file.

export function getWorldSize(zoom) {
  "worklet";
  return 256 * 2 ** zoom;
}

function clampValue(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getScreenPoint(point, camera, viewport) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + viewport.width / 2,
    y: (point.y - camera.y) * worldSize + viewport.height / 2,
  };
}

/** Keeps the zoom in range and the viewport inside the area that the basemap covers. */
export function clampCamera(camera, viewport, minZoom) {
  "worklet";
  const zoom = clampValue(camera.zoom, minZoom, MAX_ZOOM);
  const marginX = viewport.width / 2 / getWorldSize(zoom);
  const marginY = viewport.height / 2 / getWorldSize(zoom);
  return {
    x: clampValue(camera.x, COVERAGE_MIN.x + marginX, COVERAGE_MAX.x - marginX),
    y: clampValue(camera.y, COVERAGE_MIN.y + marginY, COVERAGE_MAX.y - marginY),
    zoom,
  };
}

/** Returns the camera under which the map's content has moved by `offset` pixels. */
export function panCamera(camera, offset) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: camera.y - offset.y / worldSize,
    zoom: camera.zoom,
  };
}

/** Zooms by `zoomDelta` around `focus`, given in pixels from the middle of the viewport. */
export function zoomCamera(camera, zoomDelta, focus) {
  "worklet";
  const { x, y } = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ x, y, zoom: clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) }, focus);
}

export function getMetersPerPixel(camera) {
  const latitude = (unprojectPoint(camera).lat * Math.PI) / 180;
  return (2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(latitude)) / getWorldSize(camera.zoom);
}

/** Returns the d3 projection from [lng, lat] to pixels of the viewport. */
export function createScreenProjection(camera, viewport) {
  const origin = getScreenPoint({ x: 0.5, y: 0.5 }, camera, viewport);
  return geoMercator()
    .scale(getWorldSize(camera.zoom) / (2 * Math.PI))
    .translate([origin.x, origin.y]);
}

export function getBounds(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns the closest camera that shows all `points` inside `padding` ({x, top, bottom}). */
export function fitPoints(points, viewport, padding, [minZoom, maxZoom] = [MIN_ZOOM, MAX_ZOOM]) {
  const { left, top, right, bottom } = getBounds(points);
  const width = Math.max(viewport.width - 2 * padding.x, 1);
  const height = Math.max(viewport.height - padding.top - padding.bottom, 1);
  const worldSize = Math.min(width / (right - left), height / (bottom - top));
  const zoom = clampValue(Math.log2(worldSize / getWorldSize(0)), minZoom, maxZoom);
  return panCamera(
    { x: (left + right) / 2, y: (top + bottom) / 2, zoom },
    { x: 0, y: (padding.top - padding.bottom) / 2 },
  );
}

/** Returns the smallest pan, in pixels, that brings `point` inside `padding`. */
export function getRevealOffset(point, camera, viewport, padding) {
  const { x, y } = getScreenPoint(point, camera, viewport);
  return {
    x: clampValue(x, padding.x, viewport.width - padding.x) - x,
    y: clampValue(y, padding.top, viewport.height - padding.bottom) - y,
  };
}
