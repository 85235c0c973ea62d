import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ListCard } from '@/shared/components/ListCard';
import { SplitRow } from '@/shared/components/SplitRow';
import { ValueText } from '@/shared/components/ValueText';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useUnits } from '@/shared/hooks/useUnits';
import { HEAT_BAND_LABELS } from '@/shared/strings/labels';
import { bandColors, colors, radius } from '@/shared/theme';
import { formatSessionCount, formatValue } from '@/shared/utils/numberFormat';

import { formatBandRange } from '../utils/heatBandSummary';

/** The widths, at 100% text size, that align the bars of all rows. */
const NAME_COLUMN_WIDTH = 92;
const RATE_COLUMN_WIDTH = 92;

/** Lists `summaries`, the result of `summarizeHeatBands`. */
export function HeatBandTable({ summaries, style }) {
  const maxRateMlPerH = Math.max(1, ...summaries.map((summary) => summary.meanRateMlPerH ?? 0));

  return (
    <ListCard style={style}>
      {summaries.map((summary) => (
        <HeatBandRow key={summary.band} summary={summary} maxRateMlPerH={maxRateMlPerH} />
      ))}
    </ListCard>
  );
}

function HeatBandRow({ summary: { band, meanRateMlPerH, count }, maxRateMlPerH }) {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText } = useContentLayout();
  const barWidthPct = (100 * (meanRateMlPerH ?? 0)) / maxRateMlPerH;

  return (
    <SplitRow accessible style={styles.row}>
      <View style={{ minWidth: NAME_COLUMN_WIDTH * fontScale }}>
        <AppText preset="bodyStrong" color={bandColors[band]}>
          {HEAT_BAND_LABELS[band]}
        </AppText>
        <AppText preset="caption">{formatBandRange(band, units.temperature)}</AppText>
      </View>
      <View style={styles.barTrack}>
        <View
          style={[styles.bar, { backgroundColor: bandColors[band], width: `${barWidthPct}%` }]}
        />
      </View>
      <View
        style={[{ minWidth: RATE_COLUMN_WIDTH * fontScale }, !hasLargeText && styles.endAligned]}
      >
        {count > 0 ? (
          <ValueText
            preset="numberSmall"
            value={formatValue(meanRateMlPerH, units.rate)}
            symbol={units.rate.symbol}
          />
        ) : (
          <ValueText preset="numberSmall" value="—" color={colors.foregroundMuted} />
        )}
        <AppText preset="caption">{formatSessionCount(count)}</AppText>
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  barTrack: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.badge,
    flexBasis: 32,
    flexGrow: 1,
  },
  bar: { borderRadius: radius.badge, height: 8 },
  endAligned: { alignItems: 'flex-end' },
});
