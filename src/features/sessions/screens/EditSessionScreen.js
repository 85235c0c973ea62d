import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '@/shared/services';

import { SessionForm } from '../components/form/SessionForm';
import { selectSessionById } from '../state/sessionsSlice';
import { createFormValues, hasFormChanges } from '../utils/formValues';

export function EditSessionScreen({ navigation, route }) {
  const { requestConfirmation } = useServices();
  const session = useSelector((state) => selectSessionById(state, route.params.sessionId));
  const savedValues = createFormValues(session);
  const [values, setValues] = useState(savedValues);
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(!isSaved && hasFormChanges(values, savedValues), async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'The session stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigating in an effect lets usePreventRemove observe `isSaved` first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <SessionForm
      values={values}
      editedSession={session}
      onChange={setValues}
      onSaved={() => setIsSaved(true)}
    />
  );
}
