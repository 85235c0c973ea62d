import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useDispatch } from 'react-redux';

import { allDataDeleted } from '@/features/sessions/state/sessionsSlice';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/utils/toast';

export function DataSection() {
  const dispatch = useDispatch();
  const { requestConfirmation } = useServices();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message:
        'This removes every session from this device and can’t be undone. Your units and any Pro purchase stay.',
      confirmLabel: 'Delete all',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    dispatch(allDataDeleted());
    showToast('success', 'All sessions deleted.');
  }

  return (
    <ListCard>
      <ListRow
        glyph={IconShieldLock}
        title="Nothing leaves your device"
        description="No account and no tracking"
      />
      <ListRow
        glyph={IconTrash}
        title="Delete all data"
        description="Removes every session. Keeps Pro."
        isDestructive
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}
