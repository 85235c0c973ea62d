import { StyleSheet } from 'react-native';

import { colors, spacing, surfaceStyles } from '../theme';
import { TouchTarget } from './TouchTarget';

/** A button that looks like an input. */
export function FieldButton({ label, hasError = false, onPress, children }) {
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[styles.button, hasError && styles.invalid]}
    >
      {children}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaceStyles.input,
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  invalid: { borderColor: colors.danger },
});
