import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, minHeights, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.surfaceRaised, color: colors.foreground },
  destructive: { backgroundColor: colors.surfaceRaised, color: colors.danger },
};
const DISABLED_COLORS = { backgroundColor: colors.surfaceRaised, color: colors.foregroundSubtle };

/** A 56 pt button. While `isBusy` it shows a spinner and ignores presses. */
export function ActionButton({
  label,
  glyph,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { backgroundColor, color } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <TouchTarget
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {glyph && <Icon glyph={glyph} color={color} />}
      <AppText preset="heading" color={color} isCentered>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: minHeights.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
