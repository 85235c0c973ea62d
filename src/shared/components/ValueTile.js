import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ValueText } from './ValueText';
import { useContentLayout } from '../hooks/useContentLayout';
import { spacing, surfaceStyles } from '../theme';

export function ValueTileRow({ children }) {
  const { hasLargeText } = useContentLayout();
  return <View style={[styles.row, hasLargeText && styles.stacked]}>{children}</View>;
}

export function ValueTile({ label, value, symbol }) {
  const { hasLargeText } = useContentLayout();
  return (
    <View accessible style={[styles.tile, !hasLargeText && styles.column]}>
      <AppText preset="overline">{label}</AppText>
      <ValueText value={value} symbol={symbol} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column' },
  column: { flex: 1 },
  tile: {
    ...surfaceStyles.card,
    gap: 2,
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
