import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { MainValueCard } from '@/shared/components/MainValueCard';
import { useUnits } from '@/shared/hooks/useUnits';
import { ACTIVITY_LABELS } from '@/shared/strings/labels';
import { formatValue } from '@/shared/utils/numberFormat';

import { ACTIVITY_GLYPHS } from './activityGlyphs';
import { HeatBandBadge } from './HeatBandBadge';

/**
 * The rate and heat band of `session`. `detail` follows the activity, and `children` end the row.
 */
export function SweatRateCard({ session, label, detail, children }) {
  const units = useUnits();

  return (
    <MainValueCard
      label={label}
      badge={<HeatBandBadge session={session} />}
      value={formatValue(session.sweatRateMlPerH, units.rate)}
      symbol={units.rate.symbol}
    >
      <Icon glyph={ACTIVITY_GLYPHS[session.activity]} size={20} />
      <AppText preset="bodyStrong" style={styles.caption}>
        {`${ACTIVITY_LABELS[session.activity]} · ${detail}`}
      </AppText>
      {children}
    </MainValueCard>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1 },
});
