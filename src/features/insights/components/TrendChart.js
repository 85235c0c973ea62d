import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { SplitRow } from '@/shared/components/SplitRow';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useUnits } from '@/shared/hooks/useUnits';
import { bandColors, colors, fontFamilies, spacing, surfaceStyles } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatNumber, formatQuantity, formatSessionCount } from '@/shared/utils/numberFormat';

import { createTrendData, MAX_DOT_COUNT } from '../utils/trendData';

const CHART_HEIGHT = 170;

/** A longer line is decimated to the minimum and maximum of each bucket. */
const MAX_LINE_POINT_COUNT = 120;

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.outline,
  mutedText: colors.foregroundSubtle,
  series: [colors.accent],
  typography: { fontFamily: fontFamilies.regular, axisLabelSize: 12 },
};
const AREA_FILL = { fromOpacity: 0.3, toOpacity: 0 };
const SPARSE_SERIES = [{ yKey: 'rate', strokeWidth: 2.5 }];
const DENSE_SERIES = [{ yKey: 'rate', strokeWidth: 1.25 }];

/** Plots the rate of `sessions` on a time axis. It is scrubbable when it has `onSelect`. */
export function TrendChart({ sessions, selectedSession, onSelect }) {
  const rateUnit = useUnits().rate;
  const { contentWidth } = useContentLayout();
  const trend = useMemo(() => createTrendData(sessions, rateUnit), [sessions, rateUnit]);
  const isDense = sessions.length > MAX_DOT_COUNT;
  const firstDate = formatDate(sessions.at(-1).performedAt);
  const lastDate = formatDate(sessions[0].performedAt);

  const textAlternative =
    `Chart of ${formatSessionCount(sessions.length)} from ${firstDate} to ${lastDate}. ` +
    `Lowest rate ${formatQuantity(trend.minRateMlPerH, rateUnit)}, ` +
    `highest ${formatQuantity(trend.maxRateMlPerH, rateUnit)}.`;

  return (
    <View>
      <LineChart
        accessibilityLabel={textAlternative}
        width={contentWidth - 2 * surfaceStyles.card.borderWidth}
        height={CHART_HEIGHT}
        theme={CHART_THEME}
        data={trend.points}
        xKey="date"
        series={isDense ? DENSE_SERIES : SPARSE_SERIES}
        decimation={MAX_LINE_POINT_COUNT}
        area
        areaFill={AREA_FILL}
        showDots={!isDense}
        renderDot={renderDot}
        renderActiveDot={renderSelectedDot}
        yDomain={trend.domain}
        formatYLabel={formatNumber}
        showHorizontalGridLines
        labelStrategy="hide"
        formatXLabel={skipXLabel}
        selectedIndex={trend.points.findIndex((point) => point.session === selectedSession)}
        interaction={
          onSelect && {
            mode: 'scrub',
            deselectOnOutsidePress: false,
            onSelect: ({ index }) => onSelect(trend.points[index].session),
          }
        }
      />
      <SplitRow aria-hidden style={[styles.dateLabels, firstDate === lastDate && styles.centered]}>
        <AppText preset="caption">{firstDate}</AppText>
        {firstDate !== lastDate && (
          <AppText preset="caption" style={styles.lastDate}>
            {lastDate}
          </AppText>
        )}
      </SplitRow>
    </View>
  );
}

/** The library formats a label for every point, even when the labels are hidden. */
function skipXLabel() {
  return '';
}

function getDotColor(point) {
  return bandColors[point.raw.session.band] ?? colors.foregroundMuted;
}

function renderDot({ x, y, point }) {
  return (
    <Circle cx={x} cy={y} r={5} fill={getDotColor(point)} stroke={colors.surface} strokeWidth={2} />
  );
}

function renderSelectedDot({ x, y, point }) {
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={getDotColor(point)} opacity={0.3} />
      {renderDot({ x, y, point })}
    </>
  );
}

const styles = StyleSheet.create({
  dateLabels: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  lastDate: { marginLeft: 'auto' },
  // The y axis labels shift the center of the plot to the right.
  centered: { justifyContent: 'center', paddingLeft: 40 },
});
