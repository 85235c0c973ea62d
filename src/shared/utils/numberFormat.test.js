import { formatQuantity, formatValidRange } from './numberFormat';
import { UNITS } from './units';

const { metric, imperial } = UNITS;

test.each([
  [70, '70.0 kg', metric.weight],
  [1499.5, '1,500 mL', metric.volume],
  [24, '24 °C', metric.temperature],
  [24.5, '24.5 °C', metric.temperature],
  [-0.04, '0 °C', metric.temperature],
  [70, '154.3 lb', imperial.weight],
  [40_000, '1,352.6 fl oz', imperial.volume],
  [30, '86 °F', imperial.temperature],
])('formatQuantity formats the metric value %p as %p', (metricValue, expected, unit) => {
  expect(formatQuantity(metricValue, unit)).toBe(expected);
});

test.each([
  [{ min: 20, max: 300 }, '44.1 to 661.3 lb', imperial.weight],
  [{ min: 0, max: 5000 }, '0.0 to 169.0 fl oz', imperial.volume],
  [{ min: -20, max: 55 }, '-4 to 131 °F', imperial.temperature],
])('formatValidRange rounds %j inward to %p', (range, expected, unit) => {
  expect(formatValidRange(range, unit)).toBe(expected);
});
