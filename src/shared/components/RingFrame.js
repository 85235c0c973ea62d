import { StyleSheet, View } from 'react-native';

import { useContentLayout } from '../hooks/useContentLayout';
import { applyOpacity, colors, radius, spacing } from '../theme';

/** Two concentric accent circles around an icon or the logo. They are tighter on a short window. */
export function RingFrame({ children }) {
  const { isShortWindow } = useContentLayout();
  const padding = isShortWindow ? spacing.sm : spacing.lg;

  return (
    <View style={[styles.ring, styles.outerRing, { padding }]}>
      <View style={[styles.ring, styles.innerRing, { padding }]}>
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', borderRadius: radius.badge },
  outerRing: { backgroundColor: applyOpacity(colors.accent, 0.05) },
  innerRing: { backgroundColor: applyOpacity(colors.accent, 0.1) },
  content: { alignItems: 'center', height: 62, justifyContent: 'center', width: 62 },
});
