/* The values of the session form. A stored draft has the same shape. */
import { createDurationInput } from './durationInput';
import { createQuantityInput } from './quantityInput';

export function createBlankFormValues({ id, activity, performedAt }) {
  return createFormValues({
    id,
    activity,
    performedAt,
    weightBeforeKg: null,
    weightAfterKg: null,
    fluidMl: null,
    durationMin: 0,
    temperatureC: null,
    note: null,
  });
}

export function createFormValues(session) {
  return {
    id: session.id,
    activity: session.activity,
    performedAt: session.performedAt,
    weightBefore: createQuantityInput(session.weightBeforeKg),
    weightAfter: createQuantityInput(session.weightAfterKg),
    fluid: createQuantityInput(session.fluidMl),
    duration: createDurationInput(session.durationMin),
    temperature: createQuantityInput(session.temperatureC),
    note: session.note ?? '',
  };
}

/** Compares quantities by value, so retyping the same number is not a change. */
export function hasFormChanges(values, baselineValues) {
  const baselineFields = listComparableFields(baselineValues);
  return listComparableFields(values).some((field, index) => field !== baselineFields[index]);
}

function listComparableFields(values) {
  const quantityInputs = [
    values.weightBefore,
    values.weightAfter,
    values.fluid,
    values.temperature,
  ];
  return [
    values.activity,
    values.performedAt,
    values.duration.hours,
    values.duration.minutes,
    values.note,
    ...quantityInputs.map((input) => input.metricValue ?? input.text),
  ];
}
