/*
 * The state of an input for a weight, a volume or a temperature:
 * - `metricValue`: the unrounded metric value, or null when the text is blank or unparsable;
 * - `text` and `unitSymbol`: what the user typed, and the unit shown at that time.
 *
 * Only an edit changes this state. A unit switch changes how it is displayed, so it never rounds
 * `metricValue`.
 */
import { formatValidRange, formatValue } from '@/shared/utils/numberFormat';
import { parseNumber } from '@/shared/utils/parseNumber';
import { convertToMetric } from '@/shared/utils/units';

/** Text such as "1.0" is a whole number, but in an mL input it almost certainly means liters. */
const LITERS_PATTERN = /^\s*[1-9][.,]00?\s*$/;

export function createQuantityInput(metricValue) {
  return { metricValue, text: '', unitSymbol: null };
}

export function createTypedQuantityInput(text, unit) {
  return { metricValue: parseQuantity(text, unit).value ?? null, text, unitSymbol: unit.symbol };
}

export function getQuantityInputText(input, unit) {
  const showsTypedText = input.metricValue === null || input.unitSymbol === unit.symbol;
  // Without thousands separators, deleting a digit leaves a valid number.
  return showsTypedText ? input.text : formatValue(input.metricValue, unit).replace(/,/g, '');
}

/** Checks `input` against one of the input rules. Returns `{ value }` in metric, or `{ error }`. */
export function validateQuantityInput(input, rule, unit) {
  const { value, error } =
    input.metricValue === null ? parseQuantity(input.text, unit) : { value: input.metricValue };
  const range = formatValidRange(rule, unit);

  if (error === 'notANumber') return { error: `${rule.label} must be a number from ${range}.` };
  if (error === 'tooManyDecimals') {
    const precision =
      unit.decimalCount === 0 ? `be in whole ${unit.symbol}` : 'have at most one decimal';
    return { error: `${rule.label} must ${precision}, from ${range}.` };
  }
  if (value === null) return rule.blankResult;

  const rangeError = `${rule.label} must be from ${range}.`;
  if (value > rule.max && rule.aboveMaxHint) return { error: `${rangeError} ${rule.aboveMaxHint}` };
  if (value > rule.max || value < rule.min) return { error: rangeError };
  return { value };
}

/** Returns the result of `parseNumber`, in metric. Pasted text may end with the unit's symbol. */
function parseQuantity(text, unit) {
  const numberText = text.replace(new RegExp(`(\\d)\\s*${unit.symbol}\\s*$`, 'i'), '$1');
  const { value, error } = parseNumber(numberText, unit);
  if (error) return { error };
  if (unit.symbol === 'mL' && LITERS_PATTERN.test(numberText)) return { error: 'tooManyDecimals' };
  return { value: value === null ? null : convertToMetric(value, unit) };
}
