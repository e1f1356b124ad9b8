import fc from "fast-check";
import { hasOverlap } from "@/features/map/lib/boxes";
import { getScreenPoint, MAX_ZOOM } from "@/features/map/lib/camera";
import { clusterMarkers, getPinBox, getPinSize } from "@/features/map/lib/clusters";
import {
  assertProperty,
  createCamera,
  createDoubleArbitrary,
  listPairs,
  PUNE,
  VIEWPORT,
} from "./arbitraries";

const createMarker = (id, north, east) => ({
  id,
  lat: PUNE.lat + north,
  lng: PUNE.lng + east,
  label: "₹950",
});
const degreesArbitrary = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 10_000);
const markersArbitrary = fc
  .array(fc.tuple(degreesArbitrary, degreesArbitrary), { maxLength: 60, size: "max" })
  .map((offsets) => offsets.map((offset, index) => createMarker(index, ...offset)));
const zoomArbitrary = createDoubleArbitrary(8, MAX_ZOOM);
const createClusters = (markers, zoom) => clusterMarkers(markers, zoom, getPinSize(markers));

test("every marker is in exactly one cluster", () => {
  assertProperty(markersArbitrary, zoomArbitrary, (markers, zoom) => {
    const clustered = createClusters(markers, zoom).flatMap((cluster) => cluster.markers);
    expect(clustered.sort((first, second) => first.id - second.id)).toEqual(markers);
  });
});

test("no two pins overlap", () => {
  assertProperty(markersArbitrary, zoomArbitrary, (markers, zoom) => {
    const boxes = createClusters(markers, zoom).map(({ point }) =>
      getPinBox(getScreenPoint(point, createCamera(PUNE, zoom), VIEWPORT), getPinSize(markers)),
    );
    expect(listPairs(boxes).filter((pair) => hasOverlap(...pair))).toEqual([]);
  });
});

test("no cluster asks for more zoom at the maximum zoom", () => {
  assertProperty(markersArbitrary, (markers) => {
    expect(createClusters(markers, MAX_ZOOM).filter(({ isSeparable }) => isSeparable)).toEqual([]);
  });
});

test("markers a kilometre apart cluster when zoomed out and separate when zoomed in", () => {
  const markers = [createMarker("a", 0, 0), createMarker("b", 0.01, 0)];
  expect(createClusters(markers, 10)).toMatchObject([{ markers, isSeparable: true }]);
  expect(createClusters(markers, 14)).toHaveLength(2);
});

test("markers at one point are inseparable", () => {
  const markers = [createMarker("a", 0, 0), createMarker("b", 0, 0)];
  expect(createClusters(markers, 10)).toMatchObject([{ markers, isSeparable: false }]);
});
