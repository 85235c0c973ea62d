import { StyleSheet } from 'react-native';

import { colors, spacing, surfaceStyles } from '../theme';
import { TouchTarget } from './TouchTarget';
import { playHaptic } from '../utils/haptics';

/** A button beside an input that edits the input's value. */
export function InputButton({ label, onPress, children }) {
  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <TouchTarget label={label} onPress={handlePress} style={styles.button}>
      {children}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaceStyles.input,
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
