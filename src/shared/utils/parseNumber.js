/** The code point of 0 on Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

const ASCII_EQUIVALENTS = {
  '\u066b': '.', // Arabic decimal separator
  '\u066c': ',', // Arabic thousands separator
  '\u060c': ',', // Arabic comma
  '\u2212': '-', // minus sign
  '\u2013': '-', // en dash
  '\u200e': '', // left-to-right mark
  '\u200f': '', // right-to-left mark
  '\u061c': '', // Arabic letter mark
};

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const DECIMAL_PATTERN = /^([+-]?) ?(\d*)(?:[.,](\d*))?$/;

/**
 * Parses a number as people type it. Returns `{ value }`, where `value` is null for blank text, or
 * `{ error }` with 'notANumber' or 'tooManyDecimals'. It never rounds.
 *
 * A comma or a point is the decimal separator. With `allowsGrouping`, one that precedes exactly
 * three digits separates thousands.
 */
export function parseNumber(text, { decimalCount, allowsGrouping = false }) {
  const asciiText = normalizeNumberText(text);
  if (asciiText === '') return { value: null };

  const isGrouped = allowsGrouping && GROUPED_INTEGER_PATTERN.test(asciiText);
  const match = DECIMAL_PATTERN.exec(isGrouped ? asciiText.replace(/\D/g, '') : asciiText);
  if (!match) return { error: 'notANumber' };

  const [, sign, integerDigits, fractionDigits = ''] = match;
  const value = Number(`${sign}${integerDigits}.${fractionDigits}`);
  if (!Number.isFinite(value)) return { error: 'notANumber' };
  if (/[1-9]/.test(fractionDigits.slice(decimalCount))) return { error: 'tooManyDecimals' };
  return { value };
}

/** Returns the number in `text` with the opposite sign. Blank text becomes "-". */
export function toggleSign(text) {
  const asciiText = normalizeNumberText(text);
  const unsignedText = asciiText.replace(/^[+-]/, '');
  return asciiText.startsWith('-') ? unsignedText : `-${unsignedText}`;
}

function normalizeNumberText(text) {
  // NFKC maps full-width characters and no-break spaces to ASCII.
  return Array.from(text.normalize('NFKC'), convertToAscii).join('').trim();
}

function convertToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint) return String(codePoint - zeroCodePoint);
  return ASCII_EQUIVALENTS[character] ?? character;
}
