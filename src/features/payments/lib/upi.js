/** Builds the content of a QR code that UPI apps scan; `paise` becomes rupees with two decimals. */
export function buildUpiUri(upiId, name, paise) {
  // Some UPI apps do not decode a percent-encoded "@" in the address.
  const address = encodeURIComponent(upiId).replace("%40", "@");
  return `upi://pay?pa=${address}&pn=${encodeURIComponent(name)}&am=${(paise / 100).toFixed(2)}&cu=INR`;
}
