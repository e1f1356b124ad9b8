import { SKILLS } from "@/utils/constants";

export const RADII_KM = [5, 10, 25, 50];
export const MIN_RATINGS = [3, 4, 4.5];

export const DEFAULT_FILTERS = {
  skill: null,
  siteId: null,
  radiusKm: 10,
  minRating: 0,
  availableOnly: true,
};

/** Returns the filters that a link's `skill` and `siteId` parameters ask for. */
export function getInitialFilters({ skill, siteId = null }) {
  return { ...DEFAULT_FILTERS, skill: SKILLS.includes(skill) ? skill : null, siteId };
}
