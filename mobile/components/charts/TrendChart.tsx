import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { palette, tones, type Tone } from '@/constants/colors';
import { size, space, typography, WEB_FONT } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';

/** With a lower top, the axis would count clicks in halves. */
const LOWEST_TOP = 4;
/** Tops that the chart divides into three or four steps. */
const ROUND_TOPS = [1.5, 2, 3, 4, 6, 8, 15];
const AXIS_WIDTH = space.xxxl;
/** The chart's own margins around its plot. */
const PLOT_INSET = { left: AXIS_WIDTH + 18, right: 18 };

/** A screen reader's actions, and a browser's keys. */
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

const theme = {
  background: palette.clear,
  plotBackground: palette.clear,
  grid: palette.divider,
  axis: palette.divider,
  text: palette.text,
  mutedText: palette.textSecondary,
  // A browser's SVG text is a serif unless told otherwise.
  typography: {
    axisLabelSize: typography.caption.fontSize,
    fontFamily: Platform.select({ web: WEB_FONT }),
  },
};

export interface TrendLine<Key extends string> {
  key: Key;
  label: string;
  tone: Tone;
}

interface TrendChartProps<Key extends string> {
  label: string;
  points: Record<Key, number>[];
  lines: TrendLine<Key>[];
  /** One for each point. */
  ticks: string[];
  selected: number | undefined;
  /** The selected point in words. */
  reading: string;
  onSelect: (index: number) => void;
}

function roundTop(values: number[]): number {
  const highest = Math.max(LOWEST_TOP, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(highest));
  return ROUND_TOPS.map((top) => top * magnitude).find((top) => top >= highest) ?? highest;
}

/** Lines over time. A touch, a drag, an arrow key or a screen reader's swipe selects a point. */
export function TrendChart<Key extends string>(props: TrendChartProps<Key>): ReactNode {
  const { label, points, lines, ticks, selected, reading, onSelect } = props;
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const height = useIsWide() ? size.chartTall : size.chart;
  const last = points.length - 1;
  const top = roundTop(points.flatMap((point) => lines.map(({ key }) => point[key])));
  const select = (index: number): void => onSelect(clamp(index, 0, last));

  function step(action: string): void {
    if (STEPS[action]) select((selected ?? -1) + STEPS[action]);
  }

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const share = (nativeEvent.locationX - PLOT_INSET.left) / (width - PLOT_INSET.left - PLOT_INSET.right);
    select(Math.round(share * last));
  }

  // The touches are handled here, as the chart's own handler cancels them and a browser logs that as an error.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected ?? 0}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={touch}
      onResponderRelease={touch}
      style={[styles.chart, { height }]}
      {...Platform.select({ web: { tabIndex: 0 as const, onKeyDown: ({ key }: KeyboardEvent) => step(key) } })}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <LineChart<Record<string, string | number>>
            data={points.map((point, index) => ({ ...point, step: `step ${index}` }))}
            xKey="step"
            series={lines.map(({ key, tone }, index) => ({
              yKey: key,
              color: tones[tone].fill,
              strokeWidth: space.hair,
              area: index === 0,
            }))}
            width={width}
            height={height}
            theme={theme}
            curve="monotone"
            yDomain={[0, top]}
            yAxisLabelWidth={AXIS_WIDTH}
            formatXLabel={(_, index) => ticks[index] ?? ''}
            formatYLabel={format.compact}
            labelStrategy="skip"
            showHorizontalGridLines
            showDots={points.length === 1}
            legend={false}
            tooltip={false}
            crosshair={{ color: palette.textSecondary }}
            selectedIndex={selected}
            accessibilityLabel={label}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -space.lg, marginRight: -space.sm, marginVertical: -space.sm },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
