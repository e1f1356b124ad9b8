import { normalizeDigits } from "./digits";

const PAISE_PER_RUPEE = 100;

/** Formats a non-negative integer with Indian grouping: 124600 → "1,24,600". */
export function formatNumber(value) {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, "$1,");
}

/** Formats integer paise without the currency sign: 37750 → "377.50", 80000 → "800". */
export function formatRupees(paise) {
  const magnitude = Math.abs(Math.round(paise));
  const rupees = formatNumber(Math.floor(magnitude / PAISE_PER_RUPEE));
  const remainder = magnitude % PAISE_PER_RUPEE;
  return remainder === 0 ? rupees : `${rupees}.${String(remainder).padStart(2, "0")}`;
}

/** Formats integer paise: 37750 → "₹377.50", -20000 → "−₹200". */
export function formatMoney(paise) {
  return `${paise < 0 ? "−" : ""}₹${formatRupees(paise)}`;
}

/** "+₹950" or "−₹200" */
export function formatSignedMoney(paise) {
  return `${paise < 0 ? "−" : "+"}${formatMoney(Math.abs(paise))}`;
}

/**
 * Parses an amount as people type it ("₹1,200", "Rs. 800/-", "९५०", "377.50") into integer paise.
 * Returns null when `text` is not an amount.
 */
export function parseRupees(text) {
  const match = normalizeDigits(text)
    .replace(/[\s,]/g, "")
    .match(/^(?:₹|rs\.?)?(\d{1,9})(?:\.(\d{0,2}))?(?:\/-)?$/i);
  if (!match) {
    return null;
  }
  const [, rupees, fraction = ""] = match;
  return Number(rupees) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, "0"));
}
