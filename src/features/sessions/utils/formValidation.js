import { validateDurationInput } from './durationInput';
import { FLUID_RULE, TEMPERATURE_RULE, WEIGHT_AFTER_RULE, WEIGHT_BEFORE_RULE } from './inputRules';
import { validateQuantityInput } from './quantityInput';
import {
  calculateMassLossPct,
  calculateSweatLossMl,
  calculateSweatResult,
  MAX_MASS_LOSS_PCT,
} from './sweatCalculation';

export const MAX_NOTE_LENGTH = 500;

/**
 * Validates the form's `values`, with messages in `units`. Returns:
 * - `errors`: a message for each invalid field, in screen order;
 * - `sweatTest`: every session field except `createdAt` and `updatedAt`, or null on any error.
 */
export function validateFormValues(values, units) {
  const weightBefore = validateQuantityInput(values.weightBefore, WEIGHT_BEFORE_RULE, units.weight);
  const weightAfter = validateWeightAfter(values.weightAfter, weightBefore, units.weight);
  const fluid = validateQuantityInput(values.fluid, FLUID_RULE, units.volume);
  const results = {
    weightBefore,
    weightAfter,
    fluid,
    sweatLoss: validateSweatLoss(weightBefore, weightAfter, fluid),
    duration: validateDurationInput(values.duration),
    temperature: validateQuantityInput(values.temperature, TEMPERATURE_RULE, units.temperature),
    performedAt: validatePerformedAt(values.performedAt),
    note: validateNote(values.note),
  };

  const errorEntries = Object.entries(results)
    .filter(([, result]) => result.error)
    .map(([fieldName, result]) => [fieldName, result.error]);
  if (errorEntries.length > 0) return { errors: Object.fromEntries(errorEntries), sweatTest: null };

  const inputs = {
    id: values.id,
    performedAt: results.performedAt.value,
    activity: values.activity,
    weightBeforeKg: weightBefore.value,
    weightAfterKg: weightAfter.value,
    fluidMl: fluid.value,
    durationMin: results.duration.value,
    temperatureC: results.temperature.value,
    note: results.note.value,
  };
  return { errors: {}, sweatTest: { ...inputs, ...calculateSweatResult(inputs) } };
}

/** Counts the code points of the trimmed `note`. */
export function getNoteLength(note) {
  return Array.from(note.trim()).length;
}

function validateWeightAfter(input, weightBefore, unit) {
  const weightAfter = validateQuantityInput(input, WEIGHT_AFTER_RULE, unit);
  if (weightBefore.error || weightAfter.error) return weightAfter;

  const massLossPct = calculateMassLossPct({
    weightBeforeKg: weightBefore.value,
    weightAfterKg: weightAfter.value,
  });
  if (massLossPct <= MAX_MASS_LOSS_PCT) return weightAfter;
  return {
    error:
      `That is more than ${MAX_MASS_LOSS_PCT}% below your weight before. Check for a typo. ` +
      'If it is right, rehydrate, and get help if you feel unwell.',
  };
}

function validateSweatLoss(weightBefore, weightAfter, fluid) {
  if (weightBefore.error || weightAfter.error || fluid.error) return {};

  const sweatLossMl = calculateSweatLossMl({
    weightBeforeKg: weightBefore.value,
    weightAfterKg: weightAfter.value,
    fluidMl: fluid.value,
  });
  return sweatLossMl > 0 ? {} : { error: 'Loss must be positive. Check your weights and fluid.' };
}

function validatePerformedAt(performedAt) {
  if (Date.parse(performedAt) <= Date.now()) return { value: performedAt };
  return { error: 'That time is in the future. Choose when you trained.' };
}

function validateNote(note) {
  if (getNoteLength(note) <= MAX_NOTE_LENGTH) return { value: note.trim() || null };
  return { error: `A note holds up to ${MAX_NOTE_LENGTH} characters. Shorten it to save.` };
}
