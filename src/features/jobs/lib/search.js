export const RADII_KM = [5, 10, 25, 50];

/** Returns undefined for the widest radius. */
export function getWiderRadius(radiusKm) {
  return RADII_KM.find((candidate) => candidate > radiusKm);
}
