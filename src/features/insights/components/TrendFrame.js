import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { spacing, surfaceStyles } from '@/shared/theme';

/** The titled card around the trend chart. It has no side padding, so the chart spans its width. */
export function TrendFrame({ children }) {
  return (
    <View style={styles.card}>
      <AppText role="heading" preset="overline" style={styles.title}>
        Sweat rate over time
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, overflow: 'hidden' },
  title: { padding: spacing.lg, paddingBottom: spacing.xs },
});
