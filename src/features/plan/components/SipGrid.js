import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { applyOpacity, colors, radius, spacing } from '@/shared/theme';
import { formatElapsedTime } from '@/shared/utils/duration';

import { SIP_INTERVAL_MIN } from '../utils/planCalculation';

/** Marks the start of each sip interval, in three columns so that a row is an hour. */
export function SipGrid({ sipCount }) {
  const { hasLargeText } = useContentLayout();
  const startTimes = Array.from({ length: sipCount }, (_, index) =>
    formatElapsedTime(index * SIP_INTERVAL_MIN),
  );

  return (
    <View
      accessible
      aria-label={`Sip at the start and every ${SIP_INTERVAL_MIN} minutes, ${sipCount} in total`}
      style={styles.grid}
    >
      {startTimes.map((startTime) => (
        <View key={startTime} style={styles.cell}>
          <View style={styles.sip}>
            {!hasLargeText && <Icon glyph={IconDroplet} size={16} color={colors.accent} />}
            <AppText preset="bodyStrong">{startTime}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '33.3%', padding: spacing.xs },
  sip: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.accent, 0.08),
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
