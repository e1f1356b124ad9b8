/**
 * Returns the form's position if it still stands. A pin that was placed on the map carries its
 * `pinCode` and lapses when that changes; a GPS fix carries none and stays.
 */
export function getConfirmedPosition({ position, pinCode }) {
  const isCurrent = position && (!position.pinCode || position.pinCode === pinCode);
  return isCurrent ? { lat: position.lat, lng: position.lng } : null;
}
