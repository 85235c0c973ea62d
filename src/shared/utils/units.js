import { removeFloatError } from './decimal';

const KG_PER_POUND = 0.45359237;
const ML_PER_FLUID_OUNCE = 29.5735;

/**
 * Describes a display unit, where metricValue = (value - offset) * factor. A value is shown with
 * `decimalCount` decimals, or with as few as `minDecimalCount` when the rest are zeros.
 * `allowsGrouping` makes typed text such as 1,500 a thousands group and not a decimal.
 */
function defineUnit({
  symbol,
  decimalCount,
  minDecimalCount = decimalCount,
  allowsGrouping = false,
  factor = 1,
  offset = 0,
}) {
  return { symbol, decimalCount, minDecimalCount, allowsGrouping, factor, offset };
}

/** The display unit of each quantity, by `settings.unitSystem`. */
export const UNITS = {
  metric: {
    weight: defineUnit({ symbol: 'kg', decimalCount: 1 }),
    volume: defineUnit({ symbol: 'mL', decimalCount: 0, allowsGrouping: true }),
    rate: defineUnit({ symbol: 'mL/h', decimalCount: 0 }),
    temperature: defineUnit({ symbol: '°C', decimalCount: 1, minDecimalCount: 0 }),
  },
  imperial: {
    weight: defineUnit({ symbol: 'lb', decimalCount: 1, factor: KG_PER_POUND }),
    volume: defineUnit({
      symbol: 'fl oz',
      decimalCount: 1,
      allowsGrouping: true,
      factor: ML_PER_FLUID_OUNCE,
    }),
    rate: defineUnit({ symbol: 'fl oz/h', decimalCount: 1, factor: ML_PER_FLUID_OUNCE }),
    temperature: defineUnit({
      symbol: '°F',
      decimalCount: 1,
      minDecimalCount: 0,
      factor: 5 / 9,
      offset: 32,
    }),
  },
};

export const UNIT_SYSTEMS = Object.keys(UNITS);

export function convertToMetric(value, unit) {
  return removeFloatError((value - unit.offset) * unit.factor);
}

export function convertFromMetric(metricValue, unit) {
  return metricValue / unit.factor + unit.offset;
}
