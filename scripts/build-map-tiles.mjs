// Cuts data/basemap_*.json into the tiles of src/assets/map. data/README.md describes the format.
import { readFileSync, writeFileSync } from "node:fs";
import { geoIdentity, geoMercator, geoPath } from "d3-geo";
import { feature } from "topojson-client";

const TILE_EXTENT = 4096;
// Neighbouring tiles overlap, so that neither antialiasing nor corner rounding leaves a seam.
const TILE_BUFFER = 48;
const OVERVIEW = { level: 5, minStep: 8, minPopulation: 50_000, hasLocalities: false };
const DETAIL = { level: 8, minStep: 1, minPopulation: 0, hasLocalities: true };

function readLayers(fileName) {
  const topology = JSON.parse(readFileSync(new URL(`../data/${fileName}`, import.meta.url)));
  return Object.fromEntries(
    Object.entries(topology.objects).map(([name, layer]) => [
      name,
      feature(topology, layer).features,
    ]),
  );
}

function writeAsset(fileName, content) {
  const text = `${JSON.stringify(content, null, 1)}\n`;
  writeFileSync(new URL(`../src/assets/map/${fileName}`, import.meta.url), text);
  console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
}

function createProjection(level) {
  const worldSize = TILE_EXTENT * 2 ** level;
  return geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2]);
}

/** Drops each inner point that is nearer than `minStep` to the last point kept. */
function simplifyPoints(points, minStep) {
  const kept = [points[0]];
  for (const [x, y] of points.slice(1, -1)) {
    const [lastX, lastY] = kept.at(-1);
    if (Math.hypot(x - lastX, y - lastY) >= minStep) kept.push([x, y]);
  }
  return [...kept, points.at(-1)];
}

/** Sutherland–Hodgman. Unlike d3's polygon clip, it tolerates rings that intersect themselves. */
function clipRing(ring, [min, max]) {
  const edges = [0, 1].flatMap((axis) => [
    (point) => point[axis] - min[axis],
    (point) => max[axis] - point[axis],
  ]);
  const clipped = edges.reduce(
    (points, getDepth) =>
      points.flatMap((point, index) => {
        const previous = points.at(index - 1);
        const inside = getDepth(point) >= 0 ? [point] : [];
        if (getDepth(previous) >= 0 === getDepth(point) >= 0) return inside;
        const ratio = getDepth(previous) / (getDepth(previous) - getDepth(point));
        return [previous.map((value, axis) => value + (point[axis] - value) * ratio), ...inside];
      }),
    ring.slice(0, -1),
  );
  return clipped.length >= 3 ? [clipped] : [];
}

function clipLine(line, extent) {
  const parts = [];
  const context = {
    moveTo: (x, y) => parts.push([[x, y]]),
    lineTo: (x, y) => parts.at(-1).push([x, y]),
  };
  geoPath(geoIdentity().clipExtent(extent), context)({ type: "LineString", coordinates: line });
  return parts;
}

function encodeDeltas(points, origin) {
  const rounded = points.map((point) => point.map(Math.round));
  return rounded.flatMap(([x, y], index) => {
    const [previousX, previousY] = rounded[index - 1] ?? origin;
    return [x - previousX, y - previousY];
  });
}

function listTileIndexes(points, axis) {
  const values = points.map((point) => point[axis]);
  const first = Math.floor((Math.min(...values) - TILE_BUFFER) / TILE_EXTENT);
  const last = Math.floor((Math.max(...values) + TILE_BUFFER) / TILE_EXTENT);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function cutShapeTiles(layers, { level, minStep }) {
  const project = createProjection(level);
  const tiles = {};
  for (const [layer, features] of Object.entries(layers)) {
    for (const { geometry } of features) {
      const isPolygon = geometry.type === "Polygon";
      for (const coordinates of isPolygon ? geometry.coordinates : [geometry.coordinates]) {
        const points = simplifyPoints(coordinates.map(project), minStep);
        for (const column of listTileIndexes(points, 0)) {
          for (const row of listTileIndexes(points, 1)) {
            const origin = [column * TILE_EXTENT, row * TILE_EXTENT];
            const extent = [
              origin.map((value) => value - TILE_BUFFER),
              origin.map((value) => value + TILE_EXTENT + TILE_BUFFER),
            ];
            for (const part of (isPolygon ? clipRing : clipLine)(points, extent)) {
              const tile = (tiles[`${level}/${column}/${row}`] ??= {});
              (tile[layer] ??= []).push(encodeDeltas(part, origin));
            }
          }
        }
      }
    }
  }
  return tiles;
}

// Indian signboards use no diacritics, and Hermes stores an ASCII string at one byte a character.
function convertToAscii(name) {
  return name
    .normalize("NFD")
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, "")
    .trim();
}

function cutPlaceTiles({ towns, localities }, { level, minPopulation, hasLocalities }) {
  const project = createProjection(level);
  const tiles = {};

  function addPlace(name, coordinates, ...rank) {
    const asciiName = convertToAscii(name);
    if (!asciiName) return;
    const point = project(coordinates).map(Math.round);
    const [column, row] = point.map((value) => Math.floor(value / TILE_EXTENT));
    const offset = point.map((value) => value % TILE_EXTENT);
    (tiles[`${level}/${column}/${row}`] ??= []).push([asciiName, ...offset, ...rank]);
  }

  for (const { geometry, properties } of towns) {
    const population = properties.population ?? 0;
    if (population < minPopulation) continue;
    addPlace(properties.name, geometry.coordinates, Math.max(1, Math.round(population / 1000)));
  }
  for (const { geometry, properties } of hasLocalities ? localities : []) {
    properties.names.forEach((name, index) => addPlace(name, geometry.coordinates[index]));
  }
  return tiles;
}

function writeTileSet(fileName, cutTiles, layers) {
  const tiles = Object.entries({ ...cutTiles(layers, OVERVIEW), ...cutTiles(layers, DETAIL) });
  writeAsset(fileName, Object.fromEntries(tiles.map(([key, tile]) => [key, JSON.stringify(tile)])));
}

const { urban_areas: urbanAreas, rivers, railways, roads } = readLayers("basemap_features.json");
const { ocean, lakes } = readLayers("basemap_water.json");

writeAsset("grid.json", {
  tileExtent: TILE_EXTENT,
  tileBuffer: TILE_BUFFER,
  overviewLevel: OVERVIEW.level,
  detailLevel: DETAIL.level,
});
writeTileSet("water.json", cutShapeTiles, { ocean, lakes });
writeTileSet("land.json", cutShapeTiles, {
  urbanAreas,
  rivers,
  railways,
  primaryRoads: roads.filter(({ properties }) => properties.class === "primary"),
  secondaryRoads: roads.filter(({ properties }) => properties.class === "secondary"),
});
writeTileSet("places.json", cutPlaceTiles, readLayers("basemap_places.json"));
