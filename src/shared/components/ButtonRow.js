import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays two buttons out side by side, and stacks them when their labels no longer fit. */
export function ButtonRow({ hasEqualWidths = false, children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, hasEqualWidths && styles.halfCell]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  halfCell: { minWidth: '47%' },
});
