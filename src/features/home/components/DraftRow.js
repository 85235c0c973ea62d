import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useSelector } from 'react-redux';

import { useOpenNewTest } from '@/features/sessions/hooks/useOpenNewTest';
import { selectDraft } from '@/features/sessions/state/draftSlice';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useDateTimeLabel } from '@/shared/hooks/useDateTimeLabel';
import { ACTIVITY_LABELS } from '@/shared/strings/labels';
import { surfaceStyles } from '@/shared/theme';

/** Reopens the unfinished test. Renders nothing when there is none. */
export function DraftRow() {
  const activity = useSelector((state) => selectDraft(state)?.activity);
  const performedAt = useSelector((state) => selectDraft(state)?.performedAt);
  return activity ? <DraftButton activity={activity} performedAt={performedAt} /> : null;
}

function DraftButton({ activity, performedAt }) {
  const openNewTest = useOpenNewTest();
  const dateTimeLabel = useDateTimeLabel(performedAt);

  return (
    <ListCard style={surfaceStyles.selected}>
      <ListRow
        glyph={IconHourglass}
        title="Test in progress"
        description={`${ACTIVITY_LABELS[activity]} · ${dateTimeLabel}`}
        hasChevron
        onPress={openNewTest}
      />
    </ListCard>
  );
}
