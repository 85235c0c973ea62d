import { useSelector } from 'react-redux';

import { selectMeanRate, selectSessionCount } from '@/features/sessions/state/sessionsSlice';
import { ValueTile, ValueTileRow } from '@/shared/components/ValueTile';
import { useUnits } from '@/shared/hooks/useUnits';
import { formatNumber, formatValue } from '@/shared/utils/numberFormat';

export function SessionTotals() {
  const units = useUnits();
  const meanRateMlPerH = useSelector(selectMeanRate);
  const sessionCount = useSelector(selectSessionCount);

  return (
    <ValueTileRow>
      <ValueTile
        label="Average rate"
        value={formatValue(meanRateMlPerH, units.rate)}
        symbol={units.rate.symbol}
      />
      <ValueTile label="Sessions" value={formatNumber(sessionCount)} />
    </ValueTileRow>
  );
}
