import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme';

/** Blurs `background` and hides it from screen readers. `children` are centered above it. */
export function BlurOverlay({ background, intensity, style, children }) {
  const targetRef = useRef(null);

  return (
    <View style={style}>
      <View aria-hidden>
        {/* Android blurs only a BlurTargetView that is mounted before the BlurView. */}
        <BlurTargetView ref={targetRef} style={styles.target}>
          {background}
        </BlurTargetView>
        <BlurView
          blurTarget={targetRef}
          blurMethod="dimezisBlurView"
          intensity={intensity}
          tint="dark"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.foreground]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { backgroundColor: colors.surface },
  foreground: {
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.lg,
  },
});
