import { buildUpiUri } from "@/features/payments/lib/upi";

test("the UPI code gives rupees with two decimals, and a name cannot add a parameter", () => {
  expect(buildUpiUri("meena@okbank", "Meena &am=1", 37_750)).toBe(
    "upi://pay?pa=meena@okbank&pn=Meena%20%26am%3D1&am=377.50&cu=INR",
  );
});
