import fc from "fast-check";

import { formatMoney, parseRupees } from "@/utils/money";

describe("formatMoney", () => {
  test.each([
    [0, "₹0"],
    [5, "₹0.05"],
    [37_750, "₹377.50"],
    [360_000, "₹3,600"],
    [12_345_650, "₹1,23,456.50"],
    [1_000_000_000, "₹1,00,00,000"],
    [-20_000, "−₹200"],
  ])("shows %i paise as %s", (paise, expected) => {
    expect(formatMoney(paise)).toBe(expected);
  });
});

describe("parseRupees", () => {
  test.each([
    ["800", 80_000],
    [" ₹ 1,200 ", 120_000],
    ["Rs. 800/-", 80_000],
    ["९५०", 95_000],
    ["377.5", 37_750],
    ["800.", 80_000],
  ])("reads %j as %i paise", (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  test.each(["", "abc", "-800", "1.2.3", "8.005", "1e3", "9".repeat(20)])("rejects %j", (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  test("reads back every amount that formatMoney shows", () => {
    fc.assert(
      fc.property(fc.nat(), (paise) => {
        expect(parseRupees(formatMoney(paise))).toBe(paise);
      }),
      { seed: 1 },
    );
  });
});
