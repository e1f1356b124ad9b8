/** Returns the first step that is not reached, or undefined at the top of the ladder. */
export function findNextStep(ladder) {
  return ladder.find((step) => !step.isReached);
}

export function getDaysPercent(step) {
  return Math.floor((100 * (step.minDays - step.missingDays)) / step.minDays);
}

/** Uses two decimals, rounded down, where one would round `rating` up to an unmet `minRating`. */
export function formatRating(rating, minRating) {
  const rounded = rating.toFixed(1);
  const isMisleading = rating < minRating && Number(rounded) >= minRating;
  return isMisleading ? (Math.floor(rating * 100) / 100).toFixed(2) : rounded;
}
