import { getInitials } from "@/utils/initials";

test.each([
  ["Ramesh Kumar", "RK"],
  ["  ramesh   kumar yadav ", "RY"],
  ["Meena", "M"],
  ["Patil & Sons (Pune)", "PP"],
  ["मीना देवी", "मी"],
  ["श्रीनिवास", "श्री"],
  ["முருகன்", "மு"],
  ["👷 123", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
