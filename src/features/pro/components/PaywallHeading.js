import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Logo } from '@/shared/components/Logo';
import { RingFrame } from '@/shared/components/RingFrame';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { colors, spacing } from '@/shared/theme';

export function PaywallHeading() {
  const { hasLargeText, isShortWindow } = useContentLayout();

  return (
    <View style={styles.heading}>
      {!isShortWindow && (
        <RingFrame>
          <Logo size={62} />
        </RingFrame>
      )}
      <View style={styles.titles}>
        <AppText role="heading" preset={hasLargeText ? 'titleSmall' : 'title'} isCentered>
          Sweatgauge Pro
        </AppText>
        <AppText color={colors.foregroundMuted} isCentered>
          Know your sweat rate in any weather.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, gap: spacing.md, justifyContent: 'center', paddingBottom: spacing.sm },
  titles: { gap: spacing.xs },
});
