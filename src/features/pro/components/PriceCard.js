import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { NoticeCard } from '@/shared/components/NoticeCard';
import { SplitRow } from '@/shared/components/SplitRow';
import { TextButton } from '@/shared/components/TextButton';
import { colors, spacing, surfaceStyles } from '@/shared/theme';

/** Shows the `price` of `usePrice`. */
export function PriceCard({ price, onRetry }) {
  if (price.status === 'unavailable') {
    return (
      <NoticeCard
        glyph={IconCloudOff}
        title="Purchases aren’t available on this device"
        message="Your free sessions still work. At the limit, delete one to log another."
      />
    );
  }

  if (price.status === 'unreachable') {
    return (
      <PriceRow title="Price unavailable" caption="Check your connection.">
        <TextButton label="Try again" onPress={onRetry} />
      </PriceRow>
    );
  }

  const isReady = price.status === 'ready';
  return (
    <PriceRow
      title="One-time purchase"
      caption="No subscription. No account."
      isHighlighted={isReady}
    >
      {isReady ? (
        <AppText preset="numberMedium">{price.text}</AppText>
      ) : (
        <ActivityIndicator accessible aria-label="Loading the price" color={colors.accent} />
      )}
    </PriceRow>
  );
}

function PriceRow({ title, caption, isHighlighted = false, children }) {
  return (
    <SplitRow style={[styles.card, isHighlighted && surfaceStyles.selected]}>
      <View accessible style={styles.text}>
        <AppText preset="heading">{title}</AppText>
        <AppText preset="caption">{caption}</AppText>
      </View>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { gap: 2, justifyContent: 'center', maxWidth: '100%', minHeight: 48 },
});
