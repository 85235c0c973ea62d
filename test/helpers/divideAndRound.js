/** Divides two integers exactly and rounds ties away from zero. `denominator` must be positive. */
export function divideAndRound(numerator, denominator) {
  const sign = numerator < 0 ? -1n : 1n;
  const magnitude =
    (2n * sign * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator));
  return Number(sign * magnitude);
}
