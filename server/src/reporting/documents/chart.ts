import { ceil, max, round } from 'lodash-es';
import type { Format } from '../../core/format';

/** The plotting area, inside a view box of 720 by 220. */
const PLOT = { left: 60, right: 690, top: 10, bottom: 192 };
const MAX_TICKS = 7;
const LONGEST_MONTH = 31;

interface Point {
  date: string;
  hour?: number | null;
  adClicks: number;
  fakeClicks: number;
}

interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
  kind: 'adClicks' | 'fakeClicks';
}

export interface Chart {
  plot: typeof PLOT;
  bars: Bar[];
  levels: { y: number; label: string }[];
  ticks: { x: number; label: string }[];
}

/** One bar of ad clicks for each day or hour, with the fake ones as its lower part. */
export function layOutChart(points: Point[], format: Format): Chart {
  const halfOfHighest = Math.max(1, (max(points.map(({ adClicks }) => adClicks)) ?? 0) / 2);
  const levelStep = ceil(halfOfHighest, -Math.floor(Math.log10(halfOfHighest)));
  const heightOf = (clicks: number): number => round(((PLOT.bottom - PLOT.top) * clicks) / (2 * levelStep), 1);
  const slot = (PLOT.right - PLOT.left) / points.length;
  const width = round(Math.min(slot * 0.8, 48), 1);
  const centreOf = (index: number): number => PLOT.left + slot * (index + 0.5);
  const labelEvery = Math.ceil(points.length / MAX_TICKS);
  const wordDay = labelEvery > LONGEST_MONTH ? format.shortMonth : format.shortDay;
  return {
    plot: PLOT,
    bars: points.flatMap((point, index) =>
      (['adClicks', 'fakeClicks'] as const).map((kind) => {
        const height = heightOf(point[kind]);
        return { kind, width, height, x: round(centreOf(index) - width / 2, 1), y: round(PLOT.bottom - height, 1) };
      }),
    ),
    levels: [0, levelStep, 2 * levelStep].map((clicks) => ({
      y: PLOT.bottom - heightOf(clicks),
      label: format.count(clicks),
    })),
    ticks: points.flatMap(({ date, hour }, index) =>
      index % labelEvery === 0
        ? { x: round(centreOf(index), 1), label: hour == null ? wordDay(date) : format.hour(hour) }
        : [],
    ),
  };
}
