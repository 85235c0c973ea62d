import IconBottle from '@tabler/icons-react-native/IconBottle';

import { NoticeCard } from '@/shared/components/NoticeCard';
import { useUnits } from '@/shared/hooks/useUnits';
import { formatQuantity } from '@/shared/utils/numberFormat';

import { calculateRecoveryMl } from '../../utils/sweatCalculation';

export function RecoveryNote({ session }) {
  const units = useUnits();
  const recoveryMl = calculateRecoveryMl(session);
  if (recoveryMl === 0) return null;

  return (
    <NoticeCard
      glyph={IconBottle}
      title={`Drink about ${formatQuantity(recoveryMl, units.volume)} to recover`}
      message="Sip it slowly over several hours, with a meal or something salty."
    />
  );
}
