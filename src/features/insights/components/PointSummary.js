import { StyleSheet, View } from 'react-native';

import { HeatBandBadge } from '@/features/sessions/components/HeatBandBadge';
import { AppText } from '@/shared/components/AppText';
import { SplitRow } from '@/shared/components/SplitRow';
import { ValueText } from '@/shared/components/ValueText';
import { useUnits } from '@/shared/hooks/useUnits';
import { ACTIVITY_LABELS } from '@/shared/strings/labels';
import { spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatValue } from '@/shared/utils/numberFormat';

/** The session of the chart's selected point. */
export function PointSummary({ session }) {
  const units = useUnits();

  return (
    <View style={styles.summary}>
      <SplitRow>
        <ValueText
          value={formatValue(session.sweatRateMlPerH, units.rate)}
          symbol={units.rate.symbol}
        />
        <HeatBandBadge session={session} />
      </SplitRow>
      <AppText preset="caption">
        {`${ACTIVITY_LABELS[session.activity]} · ${formatDate(session.performedAt)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg },
});
