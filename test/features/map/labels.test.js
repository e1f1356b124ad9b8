import fc from "fast-check";
import { createBox, hasOverlap } from "@/features/map/lib/boxes";
import { panCamera } from "@/features/map/lib/camera";
import { findNearestPlace, placeLabels } from "@/features/map/lib/labels";
import { assertProperty, createCamera, listPairs, PUNE, VIEWPORT } from "./arbitraries";

const CAMERA = createCamera(PUNE, 11);
const MIDDLE = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };

const createPlace = (name, population, { x, y }) => ({
  name,
  population,
  point: panCamera(CAMERA, { x: MIDDLE.x - x, y: MIDDLE.y - y }),
});
const listNames = (places, obstacles = []) =>
  placeLabels(places, CAMERA, VIEWPORT, obstacles).map(({ name }) => name);

const screenPointArbitrary = fc.record({
  x: fc.integer({ min: 0, max: VIEWPORT.width }),
  y: fc.integer({ min: 0, max: VIEWPORT.height }),
});
const placesArbitrary = fc.array(
  fc
    .tuple(
      fc.stringMatching(/^[A-Z][a-z]{2,14}$/),
      fc.constantFrom(0, 9000, 300_000, 2_000_000),
      screenPointArbitrary,
    )
    .map((values) => createPlace(...values)),
  { minLength: 20, maxLength: 120, size: "max" },
);
const obstaclesArbitrary = fc.array(screenPointArbitrary.map((point) => createBox(point, 70, 48)));

test("labels overlap neither each other nor an obstacle", () => {
  assertProperty(placesArbitrary, obstaclesArbitrary, (places, obstacles) => {
    const boxes = placeLabels(places, CAMERA, VIEWPORT, obstacles).map(({ box }) => box);
    expect(boxes).not.toEqual([]);
    expect(listPairs(boxes).filter((pair) => hasOverlap(...pair))).toEqual([]);
    expect(boxes.filter((box) => obstacles.some((other) => hasOverlap(box, other)))).toEqual([]);
  });
});

test("a town wins a collision with a locality", () => {
  const places = [createPlace("Wadi", 0, MIDDLE), createPlace("Baramati", 50_000, MIDDLE)];
  expect(listNames(places)).toEqual(["Baramati"]);
});

test("a town keeps its name under the search centre's dot", () => {
  expect(listNames([createPlace("Leh", 30_000, MIDDLE)], [createBox(MIDDLE, 20, 20)])).toEqual([
    "Leh",
  ]);
});

test("a name at the viewport's edge is placed on the inner side of its dot", () => {
  const [{ box }] = placeLabels([createPlace("Kothrud", 0, { x: 5, y: 90 })], CAMERA, VIEWPORT, []);
  expect(box.left).toBeGreaterThan(5);
});

test("a name that the sources repeat nearby is shown once", () => {
  const places = [createPlace("Leh", 30_000, MIDDLE), createPlace("Leh", 0, { x: 195, y: 400 })];
  expect(listNames(places)).toEqual(["Leh"]);
});

test("the nearest place comes with its ground distance", () => {
  const places = [
    { name: "Far", point: createCamera({ ...PUNE, lat: PUNE.lat - 0.05 }) },
    { name: "Near", point: createCamera({ ...PUNE, lat: PUNE.lat + 0.01 }) },
  ];
  expect(findNearestPlace(places, CAMERA)).toEqual({
    name: "Near",
    meters: expect.closeTo(1112, 0),
  });
});

test("the largest place in view keeps its name under a pin", () => {
  const pinBox = createBox(MIDDLE, 78, 48);
  expect(listNames([createPlace("Pune", 3_000_000, MIDDLE)], [pinBox])).toEqual(["Pune"]);
});
