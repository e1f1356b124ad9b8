import fc from "fast-check";
import { OVERSCAN, panCamera, projectPosition } from "@/features/map/lib/camera";
import { findNearestPlace } from "@/features/map/lib/labels";
import { buildLayerPaths } from "@/features/map/lib/paths";
import { listTiles, loadTile } from "@/features/map/lib/tiles";
import { assertProperty, cameraArbitrary, createCamera, PUNE, VIEWPORT } from "./arbitraries";

const loadTiles = (camera) => listTiles(camera, VIEWPORT).map(loadTile);

/** Applies SVG's nonzero fill rule to the ocean rings around `position`. */
function isInOcean(position, zoom) {
  const { x, y } = projectPosition(position);
  const rings = loadTiles(createCamera(position, zoom)).flatMap(({ layers }) => layers.ocean ?? []);
  let windingNumber = 0;
  for (const { points } of rings) {
    points.forEach((end, index) => {
      const start = points.at(index - 1);
      if (start.y > y === end.y > y) return;
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > x) windingNumber += Math.sign(end.y - start.y);
    });
  }
  return windingNumber !== 0;
}

test("the listed tiles cover the viewport and its overscan", () => {
  const createOffsetArbitrary = (size) =>
    fc.integer({ min: -size / 2 - OVERSCAN, max: size / 2 + OVERSCAN });
  const offsetArbitrary = fc.record({
    x: createOffsetArbitrary(VIEWPORT.width),
    y: createOffsetArbitrary(VIEWPORT.height),
  });
  assertProperty(cameraArbitrary, offsetArbitrary, (camera, offset) => {
    const tiles = listTiles(camera, VIEWPORT);
    const { level } = tiles[0];
    const { x, y } = panCamera(camera, offset);
    const expected = { level, column: Math.floor(x * 2 ** level), row: Math.floor(y * 2 ** level) };
    expect(tiles).toContainEqual(expected);
  });
});

test("no view needs more than 20 tiles", () => {
  assertProperty(cameraArbitrary, (camera) => {
    expect(listTiles(camera, VIEWPORT).length).toBeLessThanOrEqual(20);
  });
});

test("a tile is decoded once", () => {
  const [tile] = listTiles(createCamera(PUNE, 12), VIEWPORT);
  expect(loadTile(tile)).toBe(loadTile({ ...tile }));
});

test("a tile outside the coverage is empty", () => {
  expect(loadTile({ level: 8, column: 0, row: 0 })).toMatchObject({ layers: {}, places: [] });
});

test.each([
  ["Leh", { lat: 34.165, lng: 77.584 }],
  ["Port Blair", { lat: 11.666, lng: 92.746 }],
  ["Kavaratti", { lat: 10.567, lng: 72.642 }],
  ["Dibrugarh", { lat: 27.48, lng: 94.908 }],
])("the tiles place %s at its position", (name, position) => {
  const camera = createCamera(position, 12);
  const places = loadTiles(camera).flatMap((tile) => tile.places);
  const namesakes = places.filter((place) => place.name === name);
  expect(findNearestPlace(namesakes, camera).meters).toBeLessThan(2000);
});

describe.each([6, 10])("at zoom %d", (zoom) => {
  test.each([
    ["the Arabian Sea", { lat: 18.9, lng: 72.3 }, true],
    ["the Bay of Bengal", { lat: 15, lng: 87 }, true],
    ["Pune", PUNE, false],
    ["Middle Andaman", { lat: 12.65, lng: 92.83 }, false],
  ])("the ocean layer is right about %s", (_name, position, expected) => {
    expect(isInOcean(position, zoom)).toBe(expected);
  });
});

test("every layer path holds only finite coordinates", () => {
  assertProperty(cameraArbitrary, (camera) => {
    const paths = Object.values(buildLayerPaths(loadTiles(camera), camera, VIEWPORT));
    expect(paths.join("")).not.toMatch(/NaN|Infinity/);
  });
});
