import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Aligns its children to opposite ends, and wraps them when they no longer fit. */
export function SplitRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
});
