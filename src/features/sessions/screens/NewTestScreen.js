import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ROUTES } from '@/shared/routes';

import { RestoredDraftBar } from '../components/form/RestoredDraftBar';
import { SessionForm } from '../components/form/SessionForm';
import { draftChanged, draftDiscarded, selectDraft } from '../state/draftSlice';
import { selectLatestSession } from '../state/sessionsSlice';
import { createSessionId } from '../utils/createSessionId';
import { createBlankFormValues, hasFormChanges } from '../utils/formValues';

export function NewTestScreen({ navigation }) {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const latestSession = useSelector(selectLatestSession);

  function createDefaultValues() {
    return createBlankFormValues({
      id: createSessionId(),
      activity: latestSession?.activity ?? 'run',
      performedAt: new Date().toISOString(),
    });
  }

  const [defaultValues, setDefaultValues] = useState(createDefaultValues);
  const [values, setValues] = useState(draft ?? defaultValues);
  const isRestoredDraft = values.id !== defaultValues.id;

  function handleChange(nextValues) {
    setValues(nextValues);
    dispatch(
      hasFormChanges(nextValues, defaultValues) ? draftChanged(nextValues) : draftDiscarded(),
    );
  }

  function resetForm() {
    const nextDefaultValues = createDefaultValues();
    setDefaultValues(nextDefaultValues);
    setValues(nextDefaultValues);
    dispatch(draftDiscarded());
  }

  return (
    <SessionForm
      key={values.id}
      values={values}
      editedSession={null}
      banner={isRestoredDraft && <RestoredDraftBar onStartOver={resetForm} />}
      onChange={handleChange}
      onSaved={() => navigation.replace(ROUTES.result, { sessionId: values.id })}
    />
  );
}
