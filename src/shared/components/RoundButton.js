import { StyleSheet } from 'react-native';

import { colors, radius } from '../theme';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

export function RoundButton({ label, glyph, onPress }) {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={glyph} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.badge,
    justifyContent: 'center',
  },
});
