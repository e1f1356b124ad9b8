import { useState } from "react";

import usePreference from "@/hooks/usePreference";

const NO_FILTERS = { role: null, durationType: null, pinCode: null };

/**
 * Returns `[filters, updateFilters]`. A null `pinCode` means the worker's own. The radius is
 * remembered, and shared by Home and Search.
 */
export default function useSearchFilters() {
  const [radiusKm, setRadiusKm] = usePreference("searchRadiusKm");
  const [otherFilters, setOtherFilters] = useState(NO_FILTERS);

  function updateFilters({ radiusKm: nextRadiusKm = radiusKm, ...changes }) {
    setRadiusKm(nextRadiusKm);
    setOtherFilters({ ...otherFilters, ...changes });
  }

  return [{ ...otherFilters, radiusKm }, updateFilters];
}
