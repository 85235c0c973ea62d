import { removeFloatError, roundToDecimals, roundToMultiple } from '@/shared/utils/decimal';
import { MINUTES_PER_HOUR } from '@/shared/utils/duration';
import { getHeatBand } from '@/shared/utils/heatBands';

export const WARNING_MASS_LOSS_PCT = 2;
export const MAX_MASS_LOSS_PCT = 5;

const SWEAT_ML_PER_KG = 1000;
const RECOVERY_ML_PER_KG = 1500;

/** Returns the derived fields that a session stores. */
export function calculateSweatResult(inputs) {
  const sweatLossMl = calculateSweatLossMl(inputs);
  return {
    sweatLossMl: roundToMultiple(sweatLossMl, 1),
    sweatRateMlPerH: roundToMultiple((sweatLossMl * MINUTES_PER_HOUR) / inputs.durationMin, 10),
    massLossPct: roundToDecimals(calculateMassLossPct(inputs), 1),
    band: getHeatBand(inputs.temperatureC),
  };
}

/** Returns the unrounded mass loss, which is negative for a gain. */
export function calculateMassLossKg({ weightBeforeKg, weightAfterKg }) {
  return removeFloatError(weightBeforeKg - weightAfterKg);
}

/** Returns the unrounded mass loss as a percentage of `weightBeforeKg`. */
export function calculateMassLossPct(inputs) {
  return removeFloatError((calculateMassLossKg(inputs) / inputs.weightBeforeKg) * 100);
}

/** Returns the unrounded sweat loss. */
export function calculateSweatLossMl(inputs) {
  return removeFloatError(calculateMassLossKg(inputs) * SWEAT_ML_PER_KG + inputs.fluidMl);
}

/** Returns `fluidMl` as a percentage of the sweat loss. It exceeds 100 for a mass gain. */
export function calculateReplacedPct(inputs) {
  return (inputs.fluidMl / calculateSweatLossMl(inputs)) * 100;
}

/** Returns the fluid to drink after the session, or 0 when no mass was lost. */
export function calculateRecoveryMl(inputs) {
  return Math.max(0, roundToMultiple(calculateMassLossKg(inputs) * RECOVERY_ML_PER_KG, 50));
}

/** Reads the rounded `massLossPct`, so that the warning agrees with the displayed number. */
export function hasDehydrationWarning({ massLossPct }) {
  return massLossPct >= WARNING_MASS_LOSS_PCT;
}

export function hasMassGain(inputs) {
  return calculateMassLossKg(inputs) < 0;
}

/** Returns the unrounded mean of the stored rates, or null when `sessions` is empty. */
export function calculateMeanRate(sessions) {
  if (sessions.length === 0) return null;
  return sessions.reduce((sum, session) => sum + session.sweatRateMlPerH, 0) / sessions.length;
}
