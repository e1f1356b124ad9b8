import i18next from "i18next";

import { formatNumber } from "./money";

/** "40 m" below one kilometre, "2.4 km" below ten, else "25 km". */
export function formatDistance(kilometers) {
  const meters = Math.round(kilometers * 1000);
  if (meters < 1000) {
    return i18next.t("common.meters", { distance: meters });
  }
  const distance =
    kilometers < 10 ? Math.round(kilometers * 10) / 10 : formatNumber(Math.round(kilometers));
  return i18next.t("common.kilometers", { distance });
}
