import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyles } from '../theme';

/** A card with a divider between its children. */
export function ListCard({ children, style }) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, paddingHorizontal: spacing.lg },
  divider: { backgroundColor: colors.outline, height: 1 },
});
