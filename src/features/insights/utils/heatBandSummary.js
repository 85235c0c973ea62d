import { calculateMeanRate } from '@/features/sessions/utils/sweatCalculation';
import { HEAT_BAND_RANGES, HEAT_BANDS } from '@/shared/utils/heatBands';
import { formatQuantity, formatValue } from '@/shared/utils/numberFormat';

/** Returns `{ band, meanRateMlPerH, count }` for every band. The mean of an empty band is null. */
export function summarizeHeatBands(sessions) {
  return HEAT_BANDS.map((band) => {
    const bandSessions = sessions.filter((session) => session.band === band);
    return { band, meanRateMlPerH: calculateMeanRate(bandSessions), count: bandSessions.length };
  });
}

/** Returns "Below 15 °C", "15–22 °C" or "35 °C and up", in the temperature `unit`. */
export function formatBandRange(band, unit) {
  const { minC, maxC } = HEAT_BAND_RANGES[band];
  if (minC === -Infinity) return `Below ${formatQuantity(maxC, unit)}`;
  if (maxC === Infinity) return `${formatQuantity(minC, unit)} and up`;
  return `${formatValue(minC, unit)}–${formatQuantity(maxC, unit)}`;
}
