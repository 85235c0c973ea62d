import { FormField } from '@/shared/components/FormField';
import { useUnits } from '@/shared/hooks/useUnits';

import { QuantityInput } from './QuantityInput';

export function WeightField({ label, ...inputProps }) {
  const units = useUnits();

  return (
    <FormField label={label}>
      <QuantityInput label={label} unit={units.weight} {...inputProps} />
    </FormField>
  );
}
