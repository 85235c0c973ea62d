import { roundToDecimals, roundToMultiple } from './decimal';

test.each([
  [1.005, 2, 1.01],
  [0.75, 1, 0.8],
  [-0.75, 1, -0.8],
  [1.9499999, 1, 1.9],
  [-0.04, 1, 0],
])('roundToDecimals(%p, %p) is %p', (value, decimalCount, expected) => {
  expect(roundToDecimals(value, decimalCount)).toBe(expected);
});

test.each([
  [975, 50, 1000],
  [974.9999999999999, 50, 1000],
  [974.99, 50, 950],
])('roundToMultiple(%p, %p) is %p', (value, step, expected) => {
  expect(roundToMultiple(value, step)).toBe(expected);
});
