import fc from "fast-check";
import { projectPosition } from "@/features/map/lib/camera";

export const PUNE = { lat: 18.5204, lng: 73.8567 };
export const VIEWPORT = { width: 390, height: 600 };

export const createDoubleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

export const positionArbitrary = fc.record({
  lat: createDoubleArbitrary(7, 36),
  lng: createDoubleArbitrary(68.5, 97),
});

export const createCamera = (position, zoom) => ({ ...projectPosition(position), zoom });

export const cameraArbitrary = fc
  .tuple(positionArbitrary, createDoubleArbitrary(6, 16))
  .map(([position, zoom]) => createCamera(position, zoom));

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 411001, numRuns: 60 });
}

export function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}
