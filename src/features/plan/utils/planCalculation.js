import { calculateMeanRate } from '@/features/sessions/utils/sweatCalculation';
import { roundToMultiple } from '@/shared/utils/decimal';
import { MINUTES_PER_HOUR } from '@/shared/utils/duration';
import { getHeatBand } from '@/shared/utils/heatBands';

export const SIP_INTERVAL_MIN = 20;

/** NIOSH advises at most 48 fl oz (1,420 mL) an hour. */
const MAX_INTAKE_ML_PER_H = 1400;

/** Returns the fluid that replaces the expected sweat loss. `sessions` must not be empty. */
export function calculatePlan({ sessions, durationMin, temperatureC }) {
  const { rateSource, sourceSessions } = getPlanSource({ sessions, temperatureC });
  const rateUsedMlPerH = calculateMeanRate(sourceSessions);
  return {
    durationMin,
    temperatureC,
    rateUsedMlPerH,
    rateSource,
    ...calculateIntake(rateUsedMlPerH, durationMin),
  };
}

/** Returns the sessions in the band of `temperatureC` if it has any, and otherwise all sessions. */
export function getPlanSource({ sessions, temperatureC }) {
  const band = getHeatBand(temperatureC);
  const bandSessions = band ? sessions.filter((session) => session.band === band) : [];
  return bandSessions.length > 0
    ? { band, rateSource: 'band', sourceSessions: bandSessions }
    : { band, rateSource: 'overall', sourceSessions: sessions };
}

/**
 * Returns the intake to schedule: `plan` recalculated at the lowest of its own rate, the hourly
 * limit and the mean of the non-sauna `sourceSessions`. `limitReason` is 'hourlyLimit' or 'sauna'
 * when that lowers `sipMl`, and null otherwise.
 */
export function calculateSchedule(plan, sourceSessions) {
  const nonSaunaSessions = sourceSessions.filter((session) => session.activity !== 'sauna');
  const nonSaunaRateMlPerH = calculateMeanRate(nonSaunaSessions) ?? Infinity;
  const rateMlPerH = Math.min(plan.rateUsedMlPerH, MAX_INTAKE_ML_PER_H, nonSaunaRateMlPerH);
  const intake = calculateIntake(rateMlPerH, plan.durationMin);
  const lowestLimit = rateMlPerH === MAX_INTAKE_ML_PER_H ? 'hourlyLimit' : 'sauna';
  return { ...intake, rateMlPerH, limitReason: intake.sipMl < plan.sipMl ? lowestLimit : null };
}

/** Returns `totalMl` in bottles of `bottleMl`, to the nearest half and at least a half. */
export function calculateBottleCount(totalMl, bottleMl) {
  const halfBottleCount = roundToMultiple(totalMl / (bottleMl / 2), 1);
  return Math.max(1, halfBottleCount) / 2;
}

function calculateIntake(rateMlPerH, durationMin) {
  const totalMl = roundToMultiple((rateMlPerH * durationMin) / MINUTES_PER_HOUR, 50);
  const sipCount = Math.ceil(durationMin / SIP_INTERVAL_MIN);
  return { totalMl, sipCount, sipMl: roundToMultiple(totalMl / sipCount, 10) };
}
