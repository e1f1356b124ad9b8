import { geoCircle } from "d3-geo";
import { EARTH_RADIUS_METERS, getBounds, projectPosition } from "./camera";

/** Returns the GeoJSON polygon of the positions `radiusMeters` from `center` on the sphere. */
export function createRing(center, radiusMeters) {
  return geoCircle()
    .center([center.lng, center.lat])
    .radius((radiusMeters / EARTH_RADIUS_METERS) * (180 / Math.PI))
    .precision(2)();
}

export function getRingPoints(ring) {
  return ring.coordinates[0].map(([lng, lat]) => projectPosition({ lat, lng }));
}

export function getRingTop(ring) {
  const { left, top, right } = getBounds(getRingPoints(ring));
  return { x: (left + right) / 2, y: top };
}
