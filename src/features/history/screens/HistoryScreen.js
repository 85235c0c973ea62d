import { FlashList } from '@shopify/flash-list';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { NoSessionsView } from '@/features/sessions/components/NoSessionsView';
import { selectSessions } from '@/features/sessions/state/sessionsSlice';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { spacing } from '@/shared/theme';
import { formatMonth } from '@/shared/utils/dateFormat';

import { HistoryRow } from '../components/HistoryRow';
import { groupByMonth } from '../utils/groupByMonth';

/** About one window of rows. FlashList's default of 2 takes six layout passes to fill it. */
const INITIAL_ROW_COUNT = 12;

/** The distance beyond the viewport in which rows are mounted. */
const DRAW_DISTANCE = 250;

export function HistoryScreen() {
  const { gutter, bottomPadding } = useContentLayout();
  const sessions = useSelector(selectSessions);
  const items = useMemo(() => groupByMonth(sessions), [sessions]);

  if (sessions.length === 0) {
    return (
      <NoSessionsView
        glyph={IconHistory}
        title="No sessions yet"
        message="Every sweat test you log is listed here, newest first."
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // By default FlashList keeps the visible position, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: INITIAL_ROW_COUNT }}
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom: bottomPadding, paddingHorizontal: gutter }}
    />
  );
}

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

function renderItem({ item }) {
  return (
    <View style={styles.item}>
      {item.type === 'month' ? (
        <SectionHeading title={formatMonth(item.timestamp)} />
      ) : (
        <HistoryRow session={item.session} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
