import IconBottle from '@tabler/icons-react-native/IconBottle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconSalt from '@tabler/icons-react-native/IconSalt';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '@/shared/components/AppText';
import { NoticeCard } from '@/shared/components/NoticeCard';
import { SplitRow } from '@/shared/components/SplitRow';
import { ValueText } from '@/shared/components/ValueText';
import { useUnits } from '@/shared/hooks/useUnits';
import { selectUnitSystem } from '@/shared/state/settingsSlice';
import { spacing, surfaceStyles } from '@/shared/theme';
import { formatValue } from '@/shared/utils/numberFormat';
import { convertToMetric } from '@/shared/utils/units';

import { SipGrid } from './SipGrid';
import { calculateBottleCount } from '../utils/planCalculation';

/** In the display unit. */
const BOTTLE_VOLUMES = { metric: 500, imperial: 20 };

const LONG_SESSION_MIN = 180;

export function SipSchedule({ schedule, durationMin }) {
  const units = useUnits();

  if (schedule.sipMl === 0) {
    return (
      <NoticeCard
        glyph={IconCircleCheck}
        title="No need to drink"
        message="You lose very little in a session like this. Drink if you feel thirsty."
      />
    );
  }

  return (
    <>
      <View style={styles.card}>
        <SplitRow accessible>
          <AppText preset="overline">
            {schedule.limitReason ? 'Safer schedule' : 'Sip schedule'}
          </AppText>
          <ValueText
            preset="numberSmall"
            value={formatValue(schedule.sipMl, units.volume)}
            symbol={`${units.volume.symbol} each`}
          />
        </SplitRow>
        <SipGrid sipCount={schedule.sipCount} />
      </View>
      <BottleNote totalMl={schedule.totalMl} />
      {durationMin >= LONG_SESSION_MIN && (
        <NoticeCard
          glyph={IconSalt}
          title="Treat this as an upper limit"
          message="On a long session, follow your thirst and include salt in what you eat or drink."
        />
      )}
    </>
  );
}

function BottleNote({ totalMl }) {
  const unit = useUnits().volume;
  const bottleVolume = BOTTLE_VOLUMES[useSelector(selectUnitSystem)];
  const bottleCount = calculateBottleCount(totalMl, convertToMetric(bottleVolume, unit));

  return (
    <NoticeCard
      glyph={IconBottle}
      title={`About ${formatBottleCount(bottleCount)} of ${bottleVolume} ${unit.symbol}`}
      message="Never drink so much that you gain weight."
    />
  );
}

function formatBottleCount(bottleCount) {
  if (bottleCount === 0.5) return 'half a bottle';
  return bottleCount === 1 ? '1 bottle' : `${bottleCount} bottles`;
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
