/*
 * Decimal arithmetic on binary floats. Every input has an exact value with at most 9 decimals
 * (0.1 lb is 0.045359237 kg), and the float error of the app's formulas is below half of 1e-9.
 * Rounding to 9 decimals therefore restores exact ties and boundaries.
 */
const EXACT_SCALE = 1e9;

/** Returns `value` without its binary representation error: 0.1 + 0.2 becomes 0.3. */
export function removeFloatError(value) {
  return normalizeZero(Math.round(value * EXACT_SCALE) / EXACT_SCALE);
}

/** Rounds `value` to a multiple of the integer `step`, with ties away from zero. */
export function roundToMultiple(value, step) {
  return roundToInteger(value / step) * step;
}

/** Rounds `value` to `decimalCount` decimals, with ties away from zero. */
export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return roundToInteger(value * scale) / scale;
}

function roundToInteger(value) {
  return normalizeZero(Math.sign(value) * Math.round(removeFloatError(Math.abs(value))));
}

/** Maps -0, which would be formatted with a minus sign, to 0. */
function normalizeZero(value) {
  return value === 0 ? 0 : value;
}
