import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '@/shared/components/AppText';
import { FormField } from '@/shared/components/FormField';
import { InputButton } from '@/shared/components/InputButton';
import { useUnits } from '@/shared/hooks/useUnits';
import { selectUnitSystem } from '@/shared/state/settingsSlice';
import { spacing } from '@/shared/theme';
import { removeFloatError } from '@/shared/utils/decimal';
import { convertToMetric } from '@/shared/utils/units';

import { QuantityInput } from './QuantityInput';
import { FLUID_RULE } from '../../utils/inputRules';
import { createQuantityInput, validateQuantityInput } from '../../utils/quantityInput';

/** A cup and a bottle, in the display unit. */
const INCREMENTS = { metric: [250, 500], imperial: [8, 16] };

export function FluidField({ ref, input, error, onChange, onBlur }) {
  const unit = useUnits().volume;
  const unitSystem = useSelector(selectUnitSystem);

  function addFluid(increment) {
    const fluid = validateQuantityInput(input, FLUID_RULE, unit);
    if (fluid.error) {
      // Keep the invalid text and reveal its error.
      onBlur();
      return;
    }
    onChange(createQuantityInput(removeFloatError(fluid.value + convertToMetric(increment, unit))));
  }

  return (
    <FormField label={FLUID_RULE.label} error={error}>
      <QuantityInput
        ref={ref}
        label={FLUID_RULE.label}
        placeholder="0"
        input={input}
        unit={unit}
        hasError={Boolean(error)}
        onChange={onChange}
        onBlur={onBlur}
      />
      <View style={styles.buttons}>
        {INCREMENTS[unitSystem].map((increment) => (
          <InputButton
            key={increment}
            label={`Add ${increment} ${unit.symbol}`}
            onPress={() => addFluid(increment)}
          >
            <AppText preset="bodyStrong">{`+${increment}`}</AppText>
          </InputButton>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
