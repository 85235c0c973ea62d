import { useState } from 'react';

import { useUnits } from '@/shared/hooks/useUnits';

import { validateFormValues } from '../utils/formValidation';

/**
 * Validates `values` and tracks which errors to show. An error is revealed when its field loses
 * focus or the form is submitted, and it disappears as soon as the field is valid.
 */
export function useSessionForm({ values, onChange }) {
  const units = useUnits();
  const [isRevealed, setIsRevealed] = useState({});
  const { errors, sweatTest } = validateFormValues(values, units);
  const visibleErrors = Object.fromEntries(
    Object.entries(errors).filter(([fieldName]) => isRevealed[fieldName]),
  );

  function changeField(fieldName, value) {
    // Resetting the fields that are now valid keeps them quiet while a new number is half typed.
    setIsRevealed(createFlags(Object.keys(visibleErrors)));
    onChange({ ...values, [fieldName]: value });
  }

  function revealErrors(fieldNames) {
    setIsRevealed((current) => ({ ...current, ...createFlags(fieldNames) }));
  }

  return { values, errors, visibleErrors, sweatTest, changeField, revealErrors };
}

function createFlags(fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, true]));
}
