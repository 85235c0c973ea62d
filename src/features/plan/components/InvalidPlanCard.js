import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { MainValueCard } from '@/shared/components/MainValueCard';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useUnits } from '@/shared/hooks/useUnits';

/** Replaces the plan while an input is invalid. It is not red, as it also shows mid-typing. */
export function InvalidPlanCard({ error }) {
  const units = useUnits();
  useAnnouncement(error);

  return (
    <MainValueCard label="Total to drink" value="—" symbol={units.volume.symbol}>
      <Icon glyph={IconInfoCircle} size={20} />
      <AppText role="alert" preset="bodyStrong">
        {error}
      </AppText>
    </MainValueCard>
  );
}
