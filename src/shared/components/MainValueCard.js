import { StyleSheet, View } from 'react-native';

import { spacing, surfaceStyles } from '../theme';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import { LargeValueText } from './ValueText';
import { WaveBackground } from './WaveBackground';

/** The card that holds a screen's main number. `children` form the row on the wave. */
export function MainValueCard({ label, badge, value, symbol, children }) {
  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <SplitRow>
          <AppText preset="overline">{label}</AppText>
          {badge}
        </SplitRow>
        <LargeValueText value={value} symbol={symbol} />
      </View>
      <View style={styles.footer}>
        <WaveBackground />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, overflow: 'hidden' },
  body: { paddingHorizontal: spacing.lg, paddingTop: 14 },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: 22,
  },
});
