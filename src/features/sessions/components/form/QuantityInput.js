import { NumberInput } from '@/shared/components/NumberInput';

import { createTypedQuantityInput, getQuantityInputText } from '../../utils/quantityInput';

/** Edits the quantity `input` in `unit`. */
export function QuantityInput({ label, input, unit, onChange, ...inputProps }) {
  return (
    <NumberInput
      label={`${label}, ${unit.symbol}`}
      symbol={unit.symbol}
      minWidth={100}
      keyboardType={unit.decimalCount > 0 ? 'decimal-pad' : 'number-pad'}
      value={getQuantityInputText(input, unit)}
      onChangeText={(text) => onChange(createTypedQuantityInput(text, unit))}
      {...inputProps}
    />
  );
}
