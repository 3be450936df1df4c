/** Absorbs floating-point error where a value is compared with a threshold or rounded to a count. */
const TOLERANCE = 1e-9;

export function isAtMost(value, threshold) {
  return value <= threshold + TOLERANCE;
}

/** Rounds up to a count of at least 0. 1.0000000000000002 gives 1. */
export function roundCountUp(value) {
  return Math.max(Math.ceil(value - TOLERANCE), 0);
}

/** Rounds a non-negative value down. 6.999999999999999 gives 7. */
export function roundCountDown(value) {
  return Math.floor(value + TOLERANCE);
}
