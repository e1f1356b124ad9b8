import { formatDistance } from "@/utils/distance";

test.each([
  [0.04, "40 m"],
  [0.9996, "1 km"],
  [2.44, "2.4 km"],
  [24.6, "25 km"],
  [1200, "1,200 km"],
])("shows %f km as %s", (kilometers, expected) => {
  expect(formatDistance(kilometers)).toBe(expected);
});
