import dayjs from "dayjs";
import i18next from "i18next";

import { addDays, formatDatePattern } from "@/utils/dates";

const DAYS_PER_WEEK = 7;
// In these languages a "ddd" weekday name can be wider than a day's tile.
const LONG_WEEKDAY_LANGUAGES = ["bn", "ta"];

export function formatWeekdayLabel(date) {
  return formatDatePattern(date, LONG_WEEKDAY_LANGUAGES.includes(i18next.language) ? "dd" : "ddd");
}

/** Returns the "YYYY-MM" of a "YYYY-MM-DD". */
export function getMonth(date) {
  return date.slice(0, "YYYY-MM".length);
}

export function addMonths(month, monthCount) {
  return dayjs(`${month}-01`).add(monthCount, "month").format("YYYY-MM");
}

/** Returns the weeks, Sunday first, that cover `month`; their ends can be in other months. */
export function listWeeks(month) {
  const firstDay = dayjs(`${month}-01`);
  const weekCount = Math.ceil((firstDay.day() + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) =>
      addDays(`${month}-01`, weekIndex * DAYS_PER_WEEK + dayIndex - firstDay.day()),
    ),
  );
}

export function clampDate(date, minDate, maxDate) {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** Returns the route parameter `value` if it is a real "YYYY-MM-DD" date, else undefined. */
export function parseDateParameter(value) {
  return /^2\d{3}-\d{2}-\d{2}$/.test(value) && addDays(value, 0) === value ? value : undefined;
}
