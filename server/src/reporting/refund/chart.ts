import type { RefundPack } from '@clickweir/contract';
import { ceil, max, round } from 'lodash-es';
import type { Format } from '../figures/format';

/** The plotting area, inside a view box of 720 by 220. */
const PLOT = { left: 60, right: 690, top: 10, bottom: 192 };
const MAX_DATE_LABELS = 7;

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
  dates: { x: number; label: string }[];
}

/** One bar of ad clicks for each day, with the fake ones as its lower part. */
export function layOutChart(days: RefundPack['days'], format: Format): Chart {
  const halfOfHighest = Math.max(1, (max(days.map(({ adClicks }) => adClicks)) ?? 0) / 2);
  const levelStep = ceil(halfOfHighest, -Math.floor(Math.log10(halfOfHighest)));
  const heightOf = (clicks: number): number => round(((PLOT.bottom - PLOT.top) * clicks) / (2 * levelStep), 1);
  const slot = (PLOT.right - PLOT.left) / days.length;
  const width = round(Math.min(slot * 0.8, 48), 1);
  const centreOf = (index: number): number => PLOT.left + slot * (index + 0.5);
  const labelEvery = Math.ceil(days.length / MAX_DATE_LABELS);
  return {
    plot: PLOT,
    bars: days.flatMap((day, index) =>
      (['adClicks', 'fakeClicks'] as const).map((kind) => {
        const height = heightOf(day[kind]);
        return { kind, width, height, x: round(centreOf(index) - width / 2, 1), y: round(PLOT.bottom - height, 1) };
      }),
    ),
    levels: [0, levelStep, 2 * levelStep].map((clicks) => ({
      y: PLOT.bottom - heightOf(clicks),
      label: format.count(clicks),
    })),
    dates: days.flatMap(({ date }, index) =>
      index % labelEvery === 0 ? { x: round(centreOf(index), 1), label: format.shortDay(date) } : [],
    ),
  };
}
