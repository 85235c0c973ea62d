import IconLock from '@tabler/icons-react-native/IconLock';
import { StyleSheet } from 'react-native';

import { useOpenPaywall } from '@/features/pro/hooks/useOpenPaywall';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { FREE_SESSION_LIMIT } from '@/shared/freeTier';
import { colors, radius, spacing, surfaceStyles } from '@/shared/theme';

import { BlurOverlay } from './BlurOverlay';
import { PointSummary } from './PointSummary';
import { TrendChart } from './TrendChart';
import { TrendFrame } from './TrendFrame';

export function LockedTrendCard({ sessions }) {
  const openPaywall = useOpenPaywall();
  const [latestSession] = sessions;
  const chart = (
    <TrendChart sessions={sessions.slice(0, FREE_SESSION_LIMIT)} selectedSession={latestSession} />
  );

  return (
    <TrendFrame>
      <PointSummary session={latestSession} />
      <BlurOverlay background={chart} intensity={6}>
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
