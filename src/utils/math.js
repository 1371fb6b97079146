/** Limits value to the range from min to max; max wins when it is below min. */
export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
