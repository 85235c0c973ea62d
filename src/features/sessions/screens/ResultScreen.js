import { useSelector } from 'react-redux';

import { ActionButton } from '@/shared/components/ActionButton';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Screen } from '@/shared/components/Screen';
import { ROUTES } from '@/shared/routes';
import { formatDuration } from '@/shared/utils/duration';

import { RecoveryNote } from '../components/result/RecoveryNote';
import { SessionResult } from '../components/result/SessionResult';
import { selectSessionById } from '../state/sessionsSlice';

export function ResultScreen({ navigation, route }) {
  const session = useSelector((state) => selectSessionById(state, route.params.sessionId));

  const footer = (
    <ButtonRow>
      <ActionButton
        label="Done"
        variant="secondary"
        onPress={() => navigation.popTo(ROUTES.home)}
      />
      <ActionButton label="Plan next session" onPress={() => navigation.navigate(ROUTES.plan)} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <SessionResult session={session} detail={formatDuration(session.durationMin)} />
      <RecoveryNote session={session} />
    </Screen>
  );
}
