import grid from "@/assets/map/grid.json";
import { getBounds, getWorldSize, OVERSCAN } from "./camera";

const MAX_CACHED_TILES = 64;
const tileCache = new Map();

/** Lists the tiles under the viewport and its overscan. */
export function listTiles(camera, viewport) {
  const level = camera.zoom >= grid.detailLevel ? grid.detailLevel : grid.overviewLevel;
  const tileCount = 2 ** level;
  const reachX = (viewport.width / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  const reachY = (viewport.height / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  const getIndex = (coordinate) => Math.floor(coordinate * tileCount);

  const tiles = [];
  for (let row = getIndex(camera.y - reachY); row <= getIndex(camera.y + reachY); row++) {
    for (
      let column = getIndex(camera.x - reachX);
      column <= getIndex(camera.x + reachX);
      column++
    ) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

function decodeTile({ level, column, row }, key) {
  // Required here and not imported, so that start-up evaluates none of the tile files.
  const water = JSON.parse(require("@/assets/map/water.json")[key] ?? "{}");
  const land = JSON.parse(require("@/assets/map/land.json")[key] ?? "{}");
  const places = JSON.parse(require("@/assets/map/places.json")[key] ?? "[]");

  const getPoint = (x, y) => ({
    x: (column + x / grid.tileExtent) / 2 ** level,
    y: (row + y / grid.tileExtent) / 2 ** level,
  });

  function decodeShape(deltas) {
    const points = [];
    for (let index = 0, x = 0, y = 0; index < deltas.length; index += 2) {
      x += deltas[index];
      y += deltas[index + 1];
      points.push(getPoint(x, y));
    }
    return { points, bounds: getBounds(points) };
  }

  return {
    buffer: grid.tileBuffer / grid.tileExtent / 2 ** level,
    layers: Object.fromEntries(
      Object.entries({ ...water, ...land }).map(([name, shapes]) => [
        name,
        shapes.map(decodeShape),
      ]),
    ),
    places: places.map(([name, x, y, thousands = 0]) => ({
      name,
      point: getPoint(x, y),
      population: thousands * 1000,
    })),
  };
}

/** Returns a tile's shapes and places through a least-recently-used cache. */
export function loadTile(tile) {
  const key = `${tile.level}/${tile.column}/${tile.row}`;
  const content = tileCache.get(key) ?? decodeTile(tile, key);
  tileCache.delete(key);
  tileCache.set(key, content);
  if (tileCache.size > MAX_CACHED_TILES) tileCache.delete(tileCache.keys().next().value);
  return content;
}
