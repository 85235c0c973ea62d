import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../theme';

const DROP_PATH = 'M50 6C50 6 16 42 16 62a34 34 0 0 0 68 0C84 42 50 6 50 6Z';
const DIAL_PATH = 'M31 69a19.5 19.5 0 1 1 38 0';
const NEEDLE_PATH = 'M50 66l8-10';
const STROKE_PROPS = { fill: 'none', stroke: colors.onAccent, strokeLinecap: 'round' };

/** Draws the shapes of assets/logo.svg. */
export function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={DROP_PATH} fill={colors.accent} />
        <Path d={DIAL_PATH} strokeWidth={5.5} {...STROKE_PROPS} />
        <Path d={NEEDLE_PATH} strokeWidth={5} {...STROKE_PROPS} />
        <Circle cx={50} cy={66} r={5} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
