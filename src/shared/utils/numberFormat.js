import { removeFloatError, roundToDecimals } from './decimal';
import { convertFromMetric } from './units';

/** Indexed by the minimum number of decimals. Numbers read as 1,500.5 in every locale. */
const FORMATTERS = [0, 1].map(
  (minimumFractionDigits) => new Intl.NumberFormat('en-US', { minimumFractionDigits }),
);

/** Rounds before formatting, because Intl's tie rounding differs by platform. */
export function formatNumber(value, { decimalCount = 0, minDecimalCount = decimalCount } = {}) {
  return FORMATTERS[minDecimalCount].format(roundToDecimals(value, decimalCount));
}

/** Returns `metricValue` in `unit`, without the symbol: "1,500". */
export function formatValue(metricValue, unit) {
  return formatNumber(convertFromMetric(metricValue, unit), unit);
}

/** Returns `metricValue` in `unit`, with the symbol: "1,500 mL". */
export function formatQuantity(metricValue, unit) {
  return `${formatValue(metricValue, unit)} ${unit.symbol}`;
}

/** Returns the metric range in `unit`, rounded inward so that both limits are valid input. */
export function formatValidRange({ min, max }, unit) {
  const scale = 10 ** unit.decimalCount;
  const lowerLimit = Math.ceil(removeFloatError(convertFromMetric(min, unit) * scale)) / scale;
  const upperLimit = Math.floor(removeFloatError(convertFromMetric(max, unit) * scale)) / scale;
  return `${formatNumber(lowerLimit, unit)} to ${formatNumber(upperLimit, unit)} ${unit.symbol}`;
}

export function formatPercent(valuePct) {
  return `${formatNumber(valuePct, { decimalCount: 1 })}%`;
}

export function formatSessionCount(sessionCount) {
  return `${formatNumber(sessionCount)} ${sessionCount === 1 ? 'session' : 'sessions'}`;
}
