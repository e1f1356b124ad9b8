import { formatPhone } from "@/utils/phone";

test.each(["9876543210", "+919876543210"])("groups %s with its country code", (phone) => {
  expect(formatPhone(phone)).toBe("+91 98765 43210");
});
