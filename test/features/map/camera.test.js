import { geoDistance } from "d3-geo";
import fc from "fast-check";
import { containsPoint } from "@/features/map/lib/boxes";
import {
  clampCamera,
  createScreenProjection,
  EARTH_RADIUS_METERS,
  fitPoints,
  getScreenPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectPosition,
  unprojectPoint,
  zoomCamera,
} from "@/features/map/lib/camera";
import { createRing, getRingPoints } from "@/features/map/lib/ring";
import { getScale, MAX_SCALE_WIDTH } from "@/features/map/lib/scale";
import {
  assertProperty,
  cameraArbitrary,
  createCamera,
  createDoubleArbitrary,
  positionArbitrary,
  PUNE,
  VIEWPORT,
} from "./arbitraries";

const offsetArbitrary = fc.record({
  x: fc.integer({ min: -190, max: 190 }),
  y: fc.integer({ min: -300, max: 300 }),
});

test("unprojecting a projected position returns that position", () => {
  assertProperty(positionArbitrary, (position) => {
    const { lat, lng } = unprojectPoint(projectPosition(position));
    expect(lat).toBeCloseTo(position.lat, 8);
    expect(lng).toBeCloseTo(position.lng, 8);
  });
});

test("the ring's projection and the pins' projection agree", () => {
  assertProperty(cameraArbitrary, positionArbitrary, (camera, position) => {
    const [x, y] = createScreenProjection(camera, VIEWPORT)([position.lng, position.lat]);
    const expected = getScreenPoint(projectPosition(position), camera, VIEWPORT);
    expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(0.01);
  });
});

test("a pan moves the content by the dragged offset", () => {
  assertProperty(cameraArbitrary, offsetArbitrary, (camera, offset) => {
    const { x, y } = getScreenPoint(camera, panCamera(camera, offset), VIEWPORT);
    expect(x).toBeCloseTo(VIEWPORT.width / 2 + offset.x, 4);
    expect(y).toBeCloseTo(VIEWPORT.height / 2 + offset.y, 4);
  });
});

test("a zoom keeps the point under its focus in place, also at the zoom limits", () => {
  assertProperty(
    cameraArbitrary,
    offsetArbitrary,
    createDoubleArbitrary(-4, 4),
    (camera, focus, zoomDelta) => {
      const point = panCamera(camera, { x: -focus.x, y: -focus.y });
      const { x, y } = getScreenPoint(point, zoomCamera(camera, zoomDelta, focus), VIEWPORT);
      expect(x).toBeCloseTo(VIEWPORT.width / 2 + focus.x, 4);
      expect(y).toBeCloseTo(VIEWPORT.height / 2 + focus.y, 4);
    },
  );
});

test("a fitted ring is inside the padding at every search radius", () => {
  const padding = { x: 20, top: 40, bottom: 200 };
  const paddedBox = { left: 19.9, top: 39.9, right: 370.1, bottom: 400.1 };
  assertProperty(positionArbitrary, fc.constantFrom(5, 10, 25, 50), (center, radiusKm) => {
    const points = getRingPoints(createRing(center, radiusKm * 1000));
    const camera = fitPoints(points, VIEWPORT, padding);
    const screenPoints = points.map((point) => getScreenPoint(point, camera, VIEWPORT));
    expect(screenPoints.filter((point) => !containsPoint(paddedBox, point))).toEqual([]);
  });
});

test("fitting a single point uses the maximum zoom", () => {
  const camera = fitPoints([projectPosition(PUNE)], VIEWPORT, { x: 0, top: 0, bottom: 0 });
  expect(camera).toEqual(createCamera(PUNE, MAX_ZOOM));
});

test("the viewport cannot leave the basemap's coverage", () => {
  const camera = clampCamera(createCamera({ lat: 51, lng: 0 }, 2), VIEWPORT, MIN_ZOOM);
  const [lng, lat] = createScreenProjection(camera, VIEWPORT).invert([0, 0]);
  expect(camera.zoom).toBe(MIN_ZOOM);
  expect(lng).toBeCloseTo(67);
  expect(lat).toBeCloseTo(38);
});

test("the scale bar is as long as the round distance that it names", () => {
  assertProperty(cameraArbitrary, (camera) => {
    const { meters, width } = getScale(camera);
    const { invert } = createScreenProjection(camera, VIEWPORT);
    const radians = geoDistance(invert([0, 300]), invert([width, 300]));
    expect((radians * EARTH_RADIUS_METERS) / meters).toBeCloseTo(1, 3);
    expect(String(meters)).toMatch(/^[125]0+$/);
    expect(width).toBeLessThanOrEqual(MAX_SCALE_WIDTH);
  });
});
