/** Android cannot read back an AsyncStorage value much larger than this. */
export const MAX_STORED_BYTES = 1_000_000;

export function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}
