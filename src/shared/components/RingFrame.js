import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity, colors, radius } from '../theme';

const SHORT_WINDOW_HEIGHT = 700;

/** Two concentric accent circles around an icon or the logo. They are tighter on a short window. */
export function RingFrame({ children }) {
  const { height } = useWindowDimensions();
  const padding = height < SHORT_WINDOW_HEIGHT ? 7 : 16;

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
