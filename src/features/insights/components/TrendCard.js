import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { SegmentedPicker } from '@/shared/components/SegmentedPicker';
import { colors, spacing } from '@/shared/theme';

import { InteractiveTrend } from './InteractiveTrend';
import { TrendFrame } from './TrendFrame';
import { filterRecentSessions, getInitialDayCount, RANGE_OPTIONS } from '../utils/trendData';

export function TrendCard({ sessions }) {
  const [dayCount, setDayCount] = useState(() => getInitialDayCount(sessions, new Date()));
  const rangeSessions = useMemo(
    () => filterRecentSessions(sessions, dayCount, new Date()),
    [sessions, dayCount],
  );

  return (
    <TrendFrame>
      {rangeSessions.length > 0 ? (
        <InteractiveTrend sessions={rangeSessions} />
      ) : (
        <View style={styles.emptyRange}>
          <IconTile glyph={IconChartLine} color={colors.accent} />
          <AppText preset="heading" isCentered>
            No sessions in this range
          </AppText>
          <AppText preset="caption" isCentered>
            Choose a longer range, or log a new test.
          </AppText>
        </View>
      )}
      <View style={styles.rangePicker}>
        <SegmentedPicker
          label="Range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
    </TrendFrame>
  );
}

const styles = StyleSheet.create({
  // As tall as the summary and the chart, so that the range picker does not move.
  emptyRange: {
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 248,
    padding: spacing.lg,
  },
  rangePicker: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
