import { FormField } from '@/shared/components/FormField';
import { NumberInput } from '@/shared/components/NumberInput';

import { parseDurationPart } from '../../utils/durationInput';

/** The content width in which this field fits beside another, for FieldPair's `minWidth`. */
export const DURATION_PAIR_WIDTH = 326;

export function DurationField({ ref, label, input, hasError, onChange, onBlur }) {
  // With 0 hours the duration is incomplete until the minutes are typed, so it is not reported.
  const isAwaitingMinutes = parseDurationPart(input.hours) === 0;
  const sharedProps = { keyboardType: 'number-pad', hasError };

  return (
    <FormField label={label}>
      <NumberInput
        ref={ref}
        label="Hours"
        symbol="h"
        placeholder="0"
        minWidth={62}
        value={input.hours}
        onChangeText={(hours) => onChange({ ...input, hours })}
        onBlur={isAwaitingMinutes ? undefined : onBlur}
        {...sharedProps}
      />
      <NumberInput
        label="Minutes"
        symbol="min"
        placeholder="00"
        minWidth={86}
        value={input.minutes}
        onChangeText={(minutes) => onChange({ ...input, minutes })}
        onBlur={onBlur}
        {...sharedProps}
      />
    </FormField>
  );
}
