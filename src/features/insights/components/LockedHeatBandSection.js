import IconLock from '@tabler/icons-react-native/IconLock';
import { StyleSheet, View } from 'react-native';

import { useOpenPaywall } from '@/features/pro/hooks/useOpenPaywall';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { colors, spacing, surfaceStyles } from '@/shared/theme';
import { HEAT_BANDS } from '@/shared/utils/heatBands';

import { BlurOverlay } from './BlurOverlay';
import { HeatBandTable } from './HeatBandTable';

/** A blur is not access control, so the blurred table never receives the user's means. */
const PLACEHOLDER_SUMMARIES = HEAT_BANDS.map((band, index) => ({
  band,
  meanRateMlPerH: 111 * (index + 3),
  count: 1,
}));

export function LockedHeatBandSection() {
  const openPaywall = useOpenPaywall();
  const table = <HeatBandTable summaries={PLACEHOLDER_SUMMARIES} style={styles.placeholder} />;

  return (
    <View style={styles.card}>
      <BlurOverlay background={table} intensity={40}>
        <IconTile glyph={IconLock} color={colors.accent} />
        <AppText preset="heading" isCentered>
          See how heat changes your rate
        </AppText>
        <AppText preset="caption" isCentered>
          One payment. No subscription.
        </AppText>
        <ActionButton label="Unlock" onPress={openPaywall} style={styles.unlockButton} />
      </BlurOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, overflow: 'hidden' },
  placeholder: { borderWidth: 0, opacity: 0.45 },
  unlockButton: { marginTop: spacing.sm, minWidth: 180 },
});
