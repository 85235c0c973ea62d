import { convertFromMetric } from '@/shared/utils/units';

/** Keeps the extremes off the plot's edges, and gives equal rates an axis with a range. */
const AXIS_MARGIN_ML_PER_H = 100;

const DAYS_PER_YEAR = 365;

/** Each `value` is a number of days, or null for no limit. */
export const RANGE_OPTIONS = [
  { value: 92, label: '3 months' },
  { value: DAYS_PER_YEAR, label: '1 year' },
  { value: null, label: 'All' },
];

/** With more sessions than this, their dots would overlap. */
export const MAX_DOT_COUNT = 60;

/** Returns the range to open with: the last year if it fills the chart, and otherwise no limit. */
export function getInitialDayCount(sessions, now) {
  const lastYearSessions = filterRecentSessions(sessions, DAYS_PER_YEAR, now);
  return lastYearSessions.length > MAX_DOT_COUNT ? DAYS_PER_YEAR : null;
}

/**
 * Returns the sessions of the `dayCount` days before `now`, or all of them for a null `dayCount`.
 */
export function filterRecentSessions(sessions, dayCount, now) {
  if (dayCount === null) return sessions;

  const startDate = new Date(now.getFullYear(), now.getMonth(), now.getDate() - dayCount);
  const startTimestamp = startDate.toISOString();
  return sessions.filter((session) => session.performedAt >= startTimestamp);
}

/**
 * Converts `sessions`, which are sorted newest first and not empty, to the chart's data:
 * `points`, oldest first, and the y axis `domain`, both in `rateUnit`.
 */
export function createTrendData(sessions, rateUnit) {
  const ratesMlPerH = sessions.map((session) => session.sweatRateMlPerH);
  const minRateMlPerH = Math.min(...ratesMlPerH);
  const maxRateMlPerH = Math.max(...ratesMlPerH);

  const points = sessions.map((session) => ({
    date: new Date(session.performedAt),
    rate: convertFromMetric(session.sweatRateMlPerH, rateUnit),
    session,
  }));
  const domain = {
    min: convertFromMetric(Math.max(0, minRateMlPerH - AXIS_MARGIN_ML_PER_H), rateUnit),
    max: convertFromMetric(maxRateMlPerH + AXIS_MARGIN_ML_PER_H, rateUnit),
    nice: true,
  };
  return { points: points.reverse(), domain, minRateMlPerH, maxRateMlPerH };
}
