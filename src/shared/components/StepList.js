import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';

export function StepList({ steps }) {
  const { fontScale } = useWindowDimensions();
  const markerSize = 26 * fontScale;

  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.marker, { height: markerSize, width: markerSize }]}>
            <AppText preset="label" color={colors.accent}>
              {index + 1}
            </AppText>
          </View>
          <AppText color={colors.foregroundMuted}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  marker: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.badge,
    justifyContent: 'center',
  },
});
