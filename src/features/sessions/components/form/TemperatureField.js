import IconPlusMinus from '@tabler/icons-react-native/IconPlusMinus';

import { FormField } from '@/shared/components/FormField';
import { Icon } from '@/shared/components/Icon';
import { InputButton } from '@/shared/components/InputButton';
import { useUnits } from '@/shared/hooks/useUnits';
import { toggleSign } from '@/shared/utils/parseNumber';

import { QuantityInput } from './QuantityInput';
import { createTypedQuantityInput, getQuantityInputText } from '../../utils/quantityInput';

export const TEMPERATURE_LABEL = 'Temperature (optional)';

/** Has a ± button, because the iOS decimal pad has no minus key. */
export function TemperatureField({ input, onChange, ...inputProps }) {
  const unit = useUnits().temperature;

  function handleSignPress() {
    onChange(createTypedQuantityInput(toggleSign(getQuantityInputText(input, unit)), unit));
  }

  return (
    <FormField label={TEMPERATURE_LABEL}>
      <QuantityInput
        label={TEMPERATURE_LABEL}
        input={input}
        unit={unit}
        onChange={onChange}
        {...inputProps}
      />
      <InputButton label="Plus or minus sign" onPress={handleSignPress}>
        <Icon glyph={IconPlusMinus} size={20} />
      </InputButton>
    </FormField>
  );
}
