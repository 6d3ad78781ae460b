import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { tones, type Tone } from '@/constants/colors';
import { cellWidth, size, space } from '@/constants/theme';

const [WIDTH, HEIGHT] = [cellWidth.short - 2 * space.sm, size.bubbleSmall];
const STROKE = 1.5;

interface SparklineProps {
  /** What the drawing shows, in words. */
  label: string;
  /** Each has two values or more, on one scale from zero. */
  lines: { values: number[]; tone: Tone }[];
}

/** A trend without axes, as small as a table's cell. */
export function Sparkline({ label, lines }: SparklineProps): ReactNode {
  const top = Math.max(1, ...lines.flatMap(({ values }) => values));
  const heightOf = (value: number): number => HEIGHT - STROKE - (value / top) * (HEIGHT - 2 * STROKE);
  return (
    <View role="img" aria-label={label}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        {lines.flatMap(({ values, tone }) => {
          const { fill, tint } = tones[tone];
          const points = values
            .map((value, index) => `${(index * WIDTH) / (values.length - 1)},${heightOf(value)}`)
            .join(' ');
          return [
            <Polygon key={tint} points={`0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}`} fill={tint} />,
            <Polyline
              key={fill}
              points={points}
              fill="none"
              stroke={fill}
              strokeWidth={STROKE}
              strokeLinejoin="round"
            />,
          ];
        })}
      </Svg>
    </View>
  );
}
