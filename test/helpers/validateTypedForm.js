import { validateFormValues } from '@/features/sessions/utils/formValidation';
import { createTypedQuantityInput } from '@/features/sessions/utils/quantityInput';
import { UNITS } from '@/shared/utils/units';

/** Validates a form whose inputs hold the given texts. The defaults form a valid metric test. */
export function validateTypedForm({
  unitSystem = 'metric',
  weightBefore = '70',
  weightAfter = '69',
  fluid = '',
  hours = '',
  minutes = '60',
  temperature = '',
  note = '',
  performedAt = '2026-08-16T07:30:00.000Z',
}) {
  const units = UNITS[unitSystem];
  const values = {
    id: 'session-id',
    activity: 'run',
    performedAt,
    weightBefore: createTypedQuantityInput(weightBefore, units.weight),
    weightAfter: createTypedQuantityInput(weightAfter, units.weight),
    fluid: createTypedQuantityInput(fluid, units.volume),
    duration: { hours, minutes },
    temperature: createTypedQuantityInput(temperature, units.temperature),
    note,
  };
  return validateFormValues(values, units);
}
