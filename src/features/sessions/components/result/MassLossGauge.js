import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies } from '@/shared/theme';
import { formatPercent } from '@/shared/utils/numberFormat';

import { MAX_MASS_LOSS_PCT, WARNING_MASS_LOSS_PCT } from '../../utils/sweatCalculation';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = { width: 160, height: 120 };
const CENTER = { x: 80, y: 94 };
const RADIUS = 68;
const ARC_LENGTH = Math.PI * RADIUS;
const SWEEP_DURATION_MS = 700;

const FULL_ARC_PATH = createArcPath(0, MAX_MASS_LOSS_PCT);
const WARNING_ARC_PATH = createArcPath(WARNING_MASS_LOSS_PCT, MAX_MASS_LOSS_PCT);
const SAFE_ARC_PATH = createArcPath(0, WARNING_MASS_LOSS_PCT);
const TICK_START = getArcPoint(WARNING_MASS_LOSS_PCT, RADIUS - 10);
const TICK_END = getArcPoint(WARNING_MASS_LOSS_PCT, RADIUS + 10);

const SCALE_LABELS = [
  { text: '0', x: CENTER.x - RADIUS, y: CENTER.y + 22 },
  { text: `${WARNING_MASS_LOSS_PCT}%`, ...getArcPoint(WARNING_MASS_LOSS_PCT, RADIUS + 17) },
  { text: `${MAX_MASS_LOSS_PCT}%`, x: CENTER.x + RADIUS, y: CENTER.y + 22 },
];

const ARC_PROPS = { fill: 'none', strokeWidth: 13, strokeLinecap: 'round' };

/** A half-circle gauge of `massLossPct`. A gain leaves the arc empty and reads as "+0.4%". */
export function MassLossGauge({ label, massLossPct, color }) {
  const filledFraction = useSharedValue(0);
  const isGain = massLossPct < 0;
  const valueText = formatPercent(Math.abs(massLossPct));

  useEffect(() => {
    filledFraction.set(
      withTiming(massLossPct / MAX_MASS_LOSS_PCT, { duration: SWEEP_DURATION_MS }),
    );
  }, [filledFraction, massLossPct]);

  const sweepProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - filledFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${valueText}. The warning starts at ${WARNING_MASS_LOSS_PCT}% lost.`}
      style={styles.gauge}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Path d={FULL_ARC_PATH} stroke={colors.outline} {...ARC_PROPS} />
        <Path d={WARNING_ARC_PATH} stroke={colors.dangerTrack} {...ARC_PROPS} />
        {/* Covers the warning arc's round start cap, so that the color changes at the tick. */}
        <Path d={SAFE_ARC_PATH} stroke={colors.outline} {...ARC_PROPS} strokeLinecap="butt" />
        {massLossPct > 0 && (
          <AnimatedPath
            d={FULL_ARC_PATH}
            stroke={color}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={sweepProps}
            {...ARC_PROPS}
          />
        )}
        <Line
          x1={TICK_START.x}
          y1={TICK_START.y}
          x2={TICK_END.x}
          y2={TICK_END.y}
          stroke={colors.foreground}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {SCALE_LABELS.map(({ text, x, y }) => (
          <SvgText
            key={text}
            x={x}
            y={y}
            fill={colors.foregroundMuted}
            fontFamily={fontFamilies.semiBold}
            fontSize={12}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
        <SvgText
          {...CENTER}
          fill={color}
          fontFamily={fontFamilies.number}
          fontSize={isGain ? 32 : 38}
          textAnchor="middle"
        >
          {isGain ? `+${valueText}` : valueText}
        </SvgText>
      </Svg>
    </View>
  );
}

/** Returns the view box coordinates of `valuePct` on a half circle of `radius`. */
function getArcPoint(valuePct, radius) {
  const angleRad = (Math.PI * valuePct) / MAX_MASS_LOSS_PCT;
  return { x: CENTER.x - radius * Math.cos(angleRad), y: CENTER.y - radius * Math.sin(angleRad) };
}

function createArcPath(startPct, endPct) {
  const start = getArcPoint(startPct, RADIUS);
  const end = getArcPoint(endPct, RADIUS);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

const styles = StyleSheet.create({
  gauge: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height, width: '100%' },
});
