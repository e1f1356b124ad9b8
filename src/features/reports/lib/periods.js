import { addDays } from "@/utils/dates";

export const PERIOD_PRESETS = ["lastWeek", "thisMonth", "lastMonth"];

function getMonthStart(date) {
  return `${date.slice(0, "YYYY-MM".length)}-01`;
}

/** Returns the `{ startDate, endDate }` of one of `PERIOD_PRESETS`. */
export function getPresetPeriod(preset, today) {
  if (preset === "lastWeek") return { startDate: addDays(today, -6), endDate: today };
  const endDate = preset === "thisMonth" ? today : addDays(getMonthStart(today), -1);
  return { startDate: getMonthStart(endDate), endDate };
}
