import * as fc from 'fast-check';

import { parseNumber, toggleSign } from './parseNumber';

test('parseNumber returns a finite number or an error for any text that is not blank', () => {
  const keypadCharacter = fc.constantFrom(...'0123456789.,-+ e−٥٫');
  const textArbitrary = fc
    .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: keypadCharacter }))
    .filter((text) => text.trim() !== '');

  fc.assert(
    fc.property(textArbitrary, fc.nat(1), fc.boolean(), (text, decimalCount, allowsGrouping) => {
      const { value, error } = parseNumber(text, { decimalCount, allowsGrouping });

      expect(Number.isFinite(value)).toBe(error === undefined);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each(['.', '-', 'Infinity', '0x10', '9'.repeat(400)])(
  'parseNumber rejects text %#',
  (text) => {
    expect(parseNumber(text, { decimalCount: 1 })).toEqual({ error: 'notANumber' });
  },
);

test('parseNumber returns a null value for blank text', () => {
  expect(parseNumber('  ', { decimalCount: 1 })).toEqual({ value: null });
});

test.each([
  ['5', '-5'],
  ['-5', '5'],
  ['−5', '5'],
  ['+5', '-5'],
  ['', '-'],
])('toggleSign turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
