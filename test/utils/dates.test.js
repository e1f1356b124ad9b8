import fc from "fast-check";

import i18n from "@/i18n";
import {
  addDays,
  countDays,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  formatTimestamp,
  formatWeekdayDate,
  getToday,
  toIsoDate,
} from "@/utils/dates";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-02-28T18:40:00Z") });
  return i18n.changeLanguage("en");
});

afterEach(() => jest.useRealTimers());

test("today is the date in Kolkata, not in UTC", () => {
  expect(getToday()).toBe("2027-03-01");
});

test("an instant falls on the same date as in the Asia/Kolkata zone", () => {
  const zoneFormat = new Intl.DateTimeFormat("en-CA", { timeZone: "Asia/Kolkata" });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }), (epochMs) => {
      expect(toIsoDate(new Date(epochMs).toISOString())).toBe(zoneFormat.format(epochMs));
    }),
    { seed: 1 },
  );
});

test.each(["2027-01-12T12:44:00Z", "2027-01-12T12:44:00.123456Z", "2027-01-12T18:14:00+05:30"])(
  "shows the timestamp %s on the Kolkata clock",
  (timestamp) => {
    expect(formatDateTime(timestamp)).toBe("12 Jan 2027, 6:14 pm");
  },
);

test("shows the year only when it is not the current one", () => {
  expect(formatDate("2027-01-12")).toBe("12 Jan");
  expect(formatDate("2026-12-31")).toBe("31 Dec 2026");
});

test.each([
  ["2027-02-01", "2027-02-01", "1 Feb"],
  ["2027-02-01", "2027-02-06", "1–6 Feb"],
  ["2027-02-03", "2027-04-30", "3 Feb–30 Apr"],
  ["2027-02-03", "2028-02-05", "3 Feb–5 Feb 2028"],
])("shows the range %s to %s as %s", (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test.each([
  ["2027-02-28", "Yesterday"],
  ["2027-03-01", "Today"],
  ["2027-03-02", "Tomorrow"],
  ["2027-03-03", "3 Mar"],
])("names %s as %s", (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test("a list timestamp is a time from Kolkata midnight on, and a date before it", () => {
  expect(formatTimestamp("2027-02-28T18:30:00Z")).toBe("12:00 am");
  expect(formatTimestamp("2027-02-28T18:29:00Z")).toBe("Yesterday");
});

test("a day count includes both ends", () => {
  expect(countDays("2027-02-27", "2027-03-01")).toBe(3);
});

test("adding days crosses a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("Hindi names the part of the day", async () => {
  await i18n.changeLanguage("hi");
  expect(formatTime("2027-01-12T02:22:00Z")).toBe("सुबह 7:52");
});

test("Bengali dates keep Latin digits", async () => {
  await i18n.changeLanguage("bn");
  expect(formatWeekdayDate("2027-03-01")).toBe("সোম, 1 মার্চ");
});

test("Tamil weekdays and months are abbreviated", async () => {
  await i18n.changeLanguage("ta");
  expect(formatWeekdayDate("2027-02-01")).toBe("திங்., 1 பிப்.");
});
