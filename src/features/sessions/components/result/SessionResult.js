import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconClock from '@tabler/icons-react-native/IconClock';

import { NoticeCard } from '@/shared/components/NoticeCard';
import { ValueTile, ValueTileRow } from '@/shared/components/ValueTile';
import { useUnits } from '@/shared/hooks/useUnits';
import { formatNumber, formatValue } from '@/shared/utils/numberFormat';

import { DehydrationBanner } from './DehydrationBanner';
import { MassChangeCard } from './MassChangeCard';
import {
  calculateReplacedPct,
  hasDehydrationWarning,
  hasMassGain,
} from '../../utils/sweatCalculation';
import { SweatRateCard } from '../SweatRateCard';

const MIN_RELIABLE_DURATION_MIN = 30;

/** The results that Result and Session detail share. `detail` follows the activity's name. */
export function SessionResult({ session, detail }) {
  const units = useUnits();

  return (
    <>
      {hasDehydrationWarning(session) && <DehydrationBanner massLossPct={session.massLossPct} />}
      <SweatRateCard session={session} label="Sweat rate" detail={detail} />
      <MassChangeCard session={session} />
      {hasMassGain(session) && (
        <NoticeCard
          tone="caution"
          glyph={IconAlertTriangle}
          title="You drank more than you sweated"
          message="Drink less next time. Get medical help for a headache, vomiting or confusion."
        />
      )}
      <ValueTileRow>
        <ValueTile
          label="Sweat loss"
          value={formatValue(session.sweatLossMl, units.volume)}
          symbol={units.volume.symbol}
        />
        <ValueTile
          label="You replaced"
          value={formatNumber(calculateReplacedPct(session), { decimalCount: 1 })}
          symbol="%"
        />
      </ValueTileRow>
      {session.durationMin < MIN_RELIABLE_DURATION_MIN && (
        <NoticeCard
          glyph={IconClock}
          title="Short tests are rough"
          message="45 minutes or more gives a steadier rate."
        />
      )}
    </>
  );
}
