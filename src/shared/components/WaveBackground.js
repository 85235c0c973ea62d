import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../theme';

const BACK_WAVE_PATH = 'M0 24C50 14 100 26 160 21S270-8 350 8V90H0Z';
const FRONT_WAVE_PATH = 'M0 16C50 30 100 14 160 19S280 38 350 18V90H0Z';

/** Fills its parent with the brand's wave, whose crests extend above the parent's top edge. */
export function WaveBackground() {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 350 90" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        <Path d={BACK_WAVE_PATH} fill={`url(#${gradientId})`} opacity={0.55} />
        <Path d={FRONT_WAVE_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: -12,
  },
});
