import IconBottle from '@tabler/icons-react-native/IconBottle';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  DURATION_PAIR_WIDTH,
  DurationField,
} from '@/features/sessions/components/form/DurationField';
import { TemperatureField } from '@/features/sessions/components/form/TemperatureField';
import { NoSessionsView } from '@/features/sessions/components/NoSessionsView';
import { selectSessionCount } from '@/features/sessions/state/sessionsSlice';
import {
  createDurationInput,
  validateDurationInput,
} from '@/features/sessions/utils/durationInput';
import { TEMPERATURE_RULE } from '@/features/sessions/utils/inputRules';
import {
  createQuantityInput,
  validateQuantityInput,
} from '@/features/sessions/utils/quantityInput';
import { FieldPair } from '@/shared/components/FieldPair';
import { FormScreen } from '@/shared/components/FormScreen';
import { useUnits } from '@/shared/hooks/useUnits';
import {
  planDurationChanged,
  selectIsPro,
  selectLastPlanDurationMin,
} from '@/shared/state/settingsSlice';

import { DurationPresets } from '../components/DurationPresets';
import { InvalidPlanCard } from '../components/InvalidPlanCard';
import { LockedTemperatureField } from '../components/LockedTemperatureField';
import { PlanSummary } from '../components/PlanSummary';

const DEFAULT_DURATION_MIN = 60;

export function PlanScreen() {
  const sessionCount = useSelector(selectSessionCount);
  if (sessionCount > 0) return <Planner />;

  return (
    <NoSessionsView
      glyph={IconBottle}
      title="Log a sweat test first"
      message="Your plan comes from your own sweat rate. One test is enough to start."
    />
  );
}

function Planner() {
  const dispatch = useDispatch();
  const units = useUnits();
  const isPro = useSelector(selectIsPro);
  const initialDurationMin = useSelector(selectLastPlanDurationMin) ?? DEFAULT_DURATION_MIN;
  const [durationInput, setDurationInput] = useState(createDurationInput(initialDurationMin));
  const [temperatureInput, setTemperatureInput] = useState(createQuantityInput(null));

  const duration = validateDurationInput(durationInput);
  const temperature = isPro
    ? validateQuantityInput(temperatureInput, TEMPERATURE_RULE, units.temperature)
    : { value: null };
  const error = duration.error ?? temperature.error;

  function changeDuration(nextInput) {
    setDurationInput(nextInput);
    const nextDuration = validateDurationInput(nextInput);
    if (!nextDuration.error) dispatch(planDurationChanged(nextDuration.value));
  }

  return (
    <FormScreen>
      <FieldPair
        minWidth={DURATION_PAIR_WIDTH}
        firstField={
          <DurationField label="Planned duration" input={durationInput} onChange={changeDuration} />
        }
        secondField={
          isPro ? (
            <TemperatureField input={temperatureInput} onChange={setTemperatureInput} />
          ) : (
            <LockedTemperatureField />
          )
        }
      />
      <DurationPresets
        durationMin={duration.value}
        onSelect={(durationMin) => changeDuration(createDurationInput(durationMin))}
      />
      {error ? (
        <InvalidPlanCard error={error} />
      ) : (
        <PlanSummary durationMin={duration.value} temperatureC={temperature.value} />
      )}
    </FormScreen>
  );
}
