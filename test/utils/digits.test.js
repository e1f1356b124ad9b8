import { extractDigits, normalizeDigits } from "@/utils/digits";

test.each(["deva", "beng", "guru", "gujr", "orya", "tamldec", "telu", "knda", "mlym", "arabext"])(
  "converts the digits of the %s numbering system",
  (numberingSystem) => {
    const text = (9876543210).toLocaleString("en", { numberingSystem, useGrouping: false });
    expect(text).not.toMatch(/\d/);
    expect(normalizeDigits(text)).toBe("9876543210");
  },
);

test("normalizeDigits keeps other characters", () => {
  expect(normalizeDigits("गेट नं. २")).toBe("गेट नं. 2");
});

test("extractDigits drops separators", () => {
  expect(extractDigits(" ४११-0 01")).toBe("411001");
});
