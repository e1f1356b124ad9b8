import dayjs from "dayjs";
import "dayjs/locale/bn";
import "dayjs/locale/gu";
import "dayjs/locale/hi";
import "dayjs/locale/kn";
import "dayjs/locale/mr";
import "dayjs/locale/ta";
import "dayjs/locale/te";
import updateLocale from "dayjs/plugin/updateLocale";
import utc from "dayjs/plugin/utc";
import i18next from "i18next";

import { getServerTime } from "./serverClock";

dayjs.extend(updateLocale);
dayjs.extend(utc);

// The Tamil locale of dayjs has no abbreviations; these are from CLDR.
dayjs.updateLocale("ta", {
  monthsShort: "ஜன. பிப். மார். ஏப். மே ஜூன் ஜூலை ஆக. செப். அக். நவ. டிச.".split(" "),
  weekdaysShort: "ஞாயி. திங். செவ். புத. வியா. வெள். சனி".split(" "),
});

// Asia/Kolkata has no daylight saving, so a fixed offset is exact. The dayjs timezone plugin
// depends on Date parsing that Hermes does not implement.
const KOLKATA_OFFSET_MINUTES = 330;
const ISO_DATE_FORMAT = "YYYY-MM-DD";
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Indian languages name the part of the day instead of using am and pm.
const DAY_PERIODS = [
  { name: "lateNight", endHour: 4 },
  { name: "morning", endHour: 12 },
  { name: "afternoon", endHour: 16 },
  { name: "evening", endHour: 20 },
  { name: "night", endHour: 24 },
];

/**
 * Every `value` in this module is a calendar date ("2027-03-01") or an instant (ISO timestamp,
 * Date or epoch milliseconds). The result's fields are the Asia/Kolkata wall clock.
 */
function parseInKolkata(value) {
  const offsetMinutes = ISO_DATE_PATTERN.test(value) ? 0 : KOLKATA_OFFSET_MINUTES;
  return dayjs
    .utc(value)
    .add(offsetMinutes, "minute")
    .locale(i18next.language ?? "en");
}

export function toIsoDate(value) {
  return parseInKolkata(value).format(ISO_DATE_FORMAT);
}

/** Follows the server's clock, since the date on a phone can be wrong. */
export function getToday() {
  return toIsoDate(getServerTime());
}

export function addDays(value, dayCount) {
  return parseInKolkata(value).add(dayCount, "day").format(ISO_DATE_FORMAT);
}

/** Counts the calendar days from `start` to `end`, both included. */
export function countDays(start, end) {
  return dayjs.utc(toIsoDate(end)).diff(dayjs.utc(toIsoDate(start)), "day") + 1;
}

/** Formats with a dayjs `pattern`, such as "ddd" or "MMMM YYYY". */
export function formatDatePattern(value, pattern) {
  return parseInKolkata(value).format(pattern);
}

/** "12 Jan", with the year when it is not the current one. */
export function formatDate(value) {
  const isCurrentYear = parseInKolkata(value).isSame(parseInKolkata(getServerTime()), "year");
  return isCurrentYear ? formatDatePattern(value, "D MMM") : formatFullDate(value);
}

/** "12 Jan 2027" */
export function formatFullDate(value) {
  return formatDatePattern(value, "D MMM YYYY");
}

/** "Tue, 12 Jan" */
export function formatWeekdayDate(value) {
  return `${formatDatePattern(value, "ddd")}, ${formatDate(value)}`;
}

/** "Tuesday, 12 January" */
export function formatLongDate(value) {
  return formatDatePattern(value, "dddd, D MMMM");
}

/** "1 Feb", "1–6 Feb" or "3 Feb–30 Apr" */
export function formatDateRange(start, end) {
  if (toIsoDate(start) === toIsoDate(end)) {
    return formatDate(start);
  }
  const isSameMonth = parseInKolkata(start).isSame(parseInKolkata(end), "month");
  return `${isSameMonth ? formatDatePattern(start, "D") : formatDate(start)}–${formatDate(end)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "12 Jan" */
export function formatRelativeDate(value) {
  const today = getToday();
  switch (toIsoDate(value)) {
    case today:
      return i18next.t("common.today");
    case addDays(today, -1):
      return i18next.t("common.yesterday");
    case addDays(today, 1):
      return i18next.t("common.tomorrow");
    default:
      return formatDate(value);
  }
}

/** "6:14 pm" */
export function formatTime(value) {
  const time = parseInKolkata(value);
  const period = DAY_PERIODS.find(({ endHour }) => time.hour() < endHour).name;
  return i18next.t(`common.time.${period}`, { time: time.format("h:mm") });
}

/** "12 Jan 2027, 6:14 pm" */
export function formatDateTime(value) {
  return `${formatFullDate(value)}, ${formatTime(value)}`;
}

/** For list rows: the time for today, else the relative date. */
export function formatTimestamp(value) {
  return toIsoDate(value) === getToday() ? formatTime(value) : formatRelativeDate(value);
}
