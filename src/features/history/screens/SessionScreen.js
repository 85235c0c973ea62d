import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useDispatch } from 'react-redux';

import { SessionResult } from '@/features/sessions/components/result/SessionResult';
import { sessionDeleted } from '@/features/sessions/state/sessionsSlice';
import { ActionButton } from '@/shared/components/ActionButton';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Screen } from '@/shared/components/Screen';
import { useDateTimeLabel } from '@/shared/hooks/useDateTimeLabel';
import { ROUTES } from '@/shared/routes';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/utils/toast';

import { SessionInputList } from '../components/SessionInputList';
import { useRetainedSession } from '../hooks/useRetainedSession';

export function SessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const dispatch = useDispatch();
  const { requestConfirmation } = useServices();
  const session = useRetainedSession(sessionId);
  const dateTimeLabel = useDateTimeLabel(session.performedAt);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message: 'It will no longer count toward your rates and plans. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    dispatch(sessionDeleted(sessionId));
    navigation.goBack();
    showToast('success', 'Session deleted.');
  }

  const footer = (
    <ButtonRow hasEqualWidths>
      <ActionButton
        label="Delete"
        glyph={IconTrash}
        variant="destructive"
        onPress={confirmDeletion}
      />
      <ActionButton
        label="Edit"
        glyph={IconPencil}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.editSession, { sessionId })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <SessionResult session={session} detail={dateTimeLabel} />
      <SessionInputList session={session} />
    </Screen>
  );
}
