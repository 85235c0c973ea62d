import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

/** A button with no background. While `isBusy` it shows a spinner and ignores presses. */
export function TextButton({ label, isBusy = false, isDisabled = false, onPress }) {
  return (
    <TouchTarget
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <AppText preset="bodyStrong" color={isDisabled ? colors.foregroundSubtle : colors.accent}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
});
