import IconLock from '@tabler/icons-react-native/IconLock';
import { StyleSheet, View } from 'react-native';

import { useOpenPaywall } from '@/features/pro/hooks/useOpenPaywall';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { FREE_SESSION_LIMIT } from '@/shared/freeTier';
import { colors, minHeights, radius, spacing, surfaceStyles } from '@/shared/theme';

import { BlurOverlay } from './BlurOverlay';
import { PointSummary } from './PointSummary';
import { TrendChart } from './TrendChart';
import { TrendFrame } from './TrendFrame';

export function LockedTrendCard({ sessions }) {
  const openPaywall = useOpenPaywall();
  const [latestSession] = sessions;
  const chart = (
    <View style={styles.chart}>
      <TrendChart
        sessions={sessions.slice(0, FREE_SESSION_LIMIT)}
        selectedSession={latestSession}
      />
    </View>
  );

  return (
    <TrendFrame>
      <PointSummary session={latestSession} />
      <BlurOverlay background={chart} intensity={6} style={styles.overlay}>
        <TouchTarget label="Full trend with Pro" onPress={openPaywall} style={styles.lockButton}>
          <Icon glyph={IconLock} size={18} color={colors.accent} />
          <AppText preset="label" color={colors.foreground}>
            Full trend with Pro
          </AppText>
        </TouchTarget>
      </BlurOverlay>
    </TrendFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { borderTopColor: colors.outline, borderTopWidth: 1, marginTop: spacing.md },
  // Reserves space for the button, so that it never covers a point.
  chart: { paddingBottom: minHeights.touchTarget + spacing.lg, paddingTop: spacing.xs },
  lockButton: {
    ...surfaceStyles.row,
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.badge,
    flexDirection: 'row',
    gap: 6,
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
  },
});
