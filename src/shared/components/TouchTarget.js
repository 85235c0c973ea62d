import { Pressable, StyleSheet } from 'react-native';

import { minHeights } from '../theme';

/** The base of every control: it has a role, a label, a pressed state and a 48 pt target. */
export function TouchTarget({ label, role = 'button', style, ...pressableProps }) {
  if (!label) throw new Error(`TouchTarget requires a non-empty label, received ${label}`);

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minHeights.touchTarget, minWidth: minHeights.touchTarget },
  pressed: { opacity: 0.65 },
});
