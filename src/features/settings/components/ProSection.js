import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import { useDispatch, useSelector } from 'react-redux';

import { useOpenPaywall } from '@/features/pro/hooks/useOpenPaywall';
import { selectActiveRequest } from '@/features/pro/state/billingSlice';
import { restorePro } from '@/features/pro/state/billingThunks';
import { selectFreeUsageLabel } from '@/features/sessions/state/freeLimit';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { selectIsPro } from '@/shared/state/settingsSlice';

export function ProSection() {
  const dispatch = useDispatch();
  const openPaywall = useOpenPaywall();
  const isPro = useSelector(selectIsPro);
  const freeUsageLabel = useSelector(selectFreeUsageLabel);
  const isBusy = useSelector(selectActiveRequest) !== null;
  const restoreDescription = isPro ? 'Check again with the store' : 'Already bought Pro?';

  return (
    <ListCard>
      {isPro ? (
        <ListRow
          glyph={IconCircleCheck}
          title="Pro is active"
          description="Unlimited sessions and full insights"
        />
      ) : (
        <ListRow
          glyph={IconSparkles}
          title="Unlock Pro"
          description={`${freeUsageLabel} sessions used`}
          hasChevron
          onPress={openPaywall}
        />
      )}
      <ListRow
        glyph={IconRestore}
        title="Restore purchase"
        description={isBusy ? 'Waiting for the store…' : restoreDescription}
        isBusy={isBusy}
        onPress={() => dispatch(restorePro())}
      />
    </ListCard>
  );
}
