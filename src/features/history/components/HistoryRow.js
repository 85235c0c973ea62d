import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_GLYPHS } from '@/features/sessions/components/activityGlyphs';
import { WarningIcon } from '@/features/sessions/components/WarningIcon';
import { describeSession } from '@/features/sessions/utils/describeSession';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { SplitRow } from '@/shared/components/SplitRow';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { ValueText } from '@/shared/components/ValueText';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useUnits } from '@/shared/hooks/useUnits';
import { ROUTES } from '@/shared/routes';
import { ACTIVITY_LABELS, HEAT_BAND_LABELS } from '@/shared/strings/labels';
import { bandColors, spacing, surfaceStyles } from '@/shared/theme';
import { formatWeekdayDate } from '@/shared/utils/dateFormat';
import { formatDuration } from '@/shared/utils/duration';
import { formatValue } from '@/shared/utils/numberFormat';

export function HistoryRow({ session }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { hasLargeText } = useContentLayout();

  return (
    <TouchTarget
      label={describeSession(session, units)}
      onPress={() => navigation.navigate(ROUTES.sessionDetail, { sessionId: session.id })}
      style={styles.row}
    >
      {!hasLargeText && <IconTile glyph={ACTIVITY_GLYPHS[session.activity]} />}
      <View style={styles.text}>
        <SplitRow>
          <View style={styles.title}>
            <AppText preset="heading">{ACTIVITY_LABELS[session.activity]}</AppText>
            <WarningIcon session={session} size={18} />
          </View>
          <ValueText
            preset="numberSmall"
            value={formatValue(session.sweatRateMlPerH, units.rate)}
            symbol={units.rate.symbol}
          />
        </SplitRow>
        <SplitRow>
          <AppText preset="caption">
            {`${formatWeekdayDate(session.performedAt)} · ${formatDuration(session.durationMin)}`}
          </AppText>
          {session.band && (
            <AppText preset="label" color={bandColors[session.band]}>
              {HEAT_BAND_LABELS[session.band]}
            </AppText>
          )}
        </SplitRow>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaceStyles.row,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  title: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
