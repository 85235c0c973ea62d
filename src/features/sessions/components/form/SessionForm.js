import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { DeferredContent } from '@/shared/components/DeferredContent';
import { FieldPair } from '@/shared/components/FieldPair';
import { FormScreen } from '@/shared/components/FormScreen';
import { hideToast, showToast } from '@/shared/utils/toast';

import { ActivityPicker } from './ActivityPicker';
import { DateTimeField } from './DateTimeField';
import { DURATION_PAIR_WIDTH, DurationField } from './DurationField';
import { FluidField } from './FluidField';
import { FormFooter } from './FormFooter';
import { NoteField } from './NoteField';
import { ProtocolDisclosure } from './ProtocolDisclosure';
import { TemperatureField } from './TemperatureField';
import { WeightField } from './WeightField';
import { useSaveSession } from '../../hooks/useSaveSession';
import { useSessionForm } from '../../hooks/useSessionForm';
import { WEIGHT_AFTER_RULE, WEIGHT_BEFORE_RULE } from '../../utils/inputRules';

const WEIGHT_PAIR_WIDTH = 230;

/** The form of New test and Edit. `editedSession` is null for a new test. */
export function SessionForm({ values, editedSession, banner, onChange, onSaved }) {
  const form = useSessionForm({ values, onChange });
  const saveSession = useSaveSession({ editedSession, onSaved });
  const { visibleErrors, changeField, revealErrors } = form;

  const scrollViewRef = useRef(null);
  const dateFieldOffsetRef = useRef(0);
  const weightBeforeRef = useRef(null);
  const weightAfterRef = useRef(null);
  const fluidRef = useRef(null);
  const durationRef = useRef(null);
  const temperatureRef = useRef(null);
  const noteRef = useRef(null);

  function focusField(fieldName) {
    if (fieldName === 'performedAt') {
      scrollViewRef.current.scrollTo({ y: dateFieldOffsetRef.current });
      return;
    }
    const inputRefs = {
      weightBefore: weightBeforeRef,
      weightAfter: weightAfterRef,
      fluid: fluidRef,
      sweatLoss: fluidRef,
      duration: durationRef,
      temperature: temperatureRef,
      note: noteRef,
    };
    inputRefs[fieldName].current.focus();
  }

  function handleSave() {
    if (form.sweatTest) {
      Keyboard.dismiss();
      // A toast from an earlier, invalid attempt would contradict the result.
      hideToast();
      saveSession(form.sweatTest);
      return;
    }
    const invalidFieldNames = Object.keys(form.errors);
    revealErrors(invalidFieldNames);
    focusField(invalidFieldNames[0]);
    showToast('error', 'Not saved yet. Check the highlighted fields.');
  }

  function getInputProps(fieldName) {
    return {
      input: values[fieldName],
      hasError: Boolean(visibleErrors[fieldName]),
      onChange: (input) => changeField(fieldName, input),
      onBlur: () => revealErrors([fieldName]),
    };
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      footer={<FormFooter form={form} isDraft={!editedSession} onSave={handleSave} />}
    >
      {banner}
      <ActivityPicker
        value={values.activity}
        onChange={(activity) => changeField('activity', activity)}
      />
      <FieldPair
        minWidth={WEIGHT_PAIR_WIDTH}
        firstField={
          <WeightField
            ref={weightBeforeRef}
            label={WEIGHT_BEFORE_RULE.label}
            {...getInputProps('weightBefore')}
          />
        }
        firstError={visibleErrors.weightBefore}
        secondField={
          <WeightField
            ref={weightAfterRef}
            label={WEIGHT_AFTER_RULE.label}
            {...getInputProps('weightAfter')}
          />
        }
        secondError={visibleErrors.weightAfter}
        hint="Same scale, no clothes, towel dry."
      />
      <DeferredContent>
        <FluidField
          ref={fluidRef}
          input={values.fluid}
          error={visibleErrors.fluid ?? visibleErrors.sweatLoss}
          onChange={(input) => changeField('fluid', input)}
          onBlur={() => revealErrors(['fluid', 'sweatLoss'])}
        />
        <FieldPair
          minWidth={DURATION_PAIR_WIDTH}
          firstField={
            <DurationField ref={durationRef} label="Duration" {...getInputProps('duration')} />
          }
          firstError={visibleErrors.duration}
          secondField={<TemperatureField ref={temperatureRef} {...getInputProps('temperature')} />}
          secondError={visibleErrors.temperature}
        />
        <DateTimeField
          timestamp={values.performedAt}
          error={visibleErrors.performedAt}
          onChange={(timestamp) => changeField('performedAt', timestamp)}
          onBlur={() => revealErrors(['performedAt'])}
          onLayout={(event) => {
            dateFieldOffsetRef.current = event.nativeEvent.layout.y;
          }}
        />
        <NoteField
          ref={noteRef}
          note={values.note}
          error={visibleErrors.note}
          onChange={(note) => changeField('note', note)}
          onBlur={() => revealErrors(['note'])}
        />
        <ProtocolDisclosure onExpanded={() => scrollViewRef.current.scrollToEnd()} />
      </DeferredContent>
    </FormScreen>
  );
}
