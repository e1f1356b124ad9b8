import { extractDigits } from "./digits";

/** "+919876543210" or "9876543210" → "+91 98765 43210" */
export function formatPhone(phone) {
  const digits = extractDigits(phone).slice(-10);
  return `+91 ${digits.slice(0, 5)} ${digits.slice(5)}`;
}
