import type { Figures } from '@clickweir/contract';
import type { Change } from '@/components/ui/Tile';
import type { Translate } from '@/i18n';
import type { Format } from '@/i18n/format';

interface Metric {
  /** Which way is good for the user. */
  better: 'higher' | 'lower';
  /** Set for percentages, whose change is told in points. */
  rateDigits?: number;
  /** Set for those that are one figure divided by another. */
  ratio?: [keyof Figures, keyof Figures];
}

const DEFINITIONS = {
  savingsMicros: { better: 'higher' },
  fraudRate: { better: 'lower', rateDigits: 1, ratio: ['fakeClicks', 'adClicks'] },
  clicks: { better: 'higher' },
  impressions: { better: 'higher' },
  conversions: { better: 'higher' },
  ctr: { better: 'higher', rateDigits: 2, ratio: ['clicks', 'impressions'] },
  cpcMicros: { better: 'lower', ratio: ['costMicros', 'clicks'] },
  invalidClicks: { better: 'lower' },
  invalidRate: { better: 'lower', rateDigits: 2, ratio: ['invalidClicks', 'clicks'] },
} satisfies Partial<Record<keyof Figures, Metric>>;
const METRICS: Partial<Record<keyof Figures, Metric>> = DEFINITIONS;

export type MetricName = keyof typeof DEFINITIONS;

/** The ad platform's own figures. */
export const PLATFORM_METRICS = [
  'clicks',
  'impressions',
  'conversions',
  'ctr',
  'cpcMicros',
  'invalidClicks',
  'invalidRate',
] as const;

export interface MetricWords {
  value: (name: keyof Figures, figures: Figures) => string;
  /** The formula with the figures put in, for a metric that has one. */
  working: (name: MetricName, figures: Figures) => string | undefined;
  /** Nothing when there is nothing to compare with. */
  change: (name: MetricName, now: Figures, before: Figures) => Change | undefined;
}

export function metricWords(format: Format, t: Translate, currency: string | null): MetricWords {
  const value: MetricWords['value'] = (name, figures) => {
    const digits = METRICS[name]?.rateDigits;
    if (digits) return format.rate(figures[name], digits);
    return name.endsWith('Micros') ? format.money(figures[name], currency) : format.number(figures[name], 1);
  };

  const working: MetricWords['working'] = (name, figures) => {
    const { ratio, rateDigits }: Metric = DEFINITIONS[name];
    if (!ratio) return undefined;
    const division = ratio.map((part) => value(part, figures)).join(' ÷ ');
    return `${division}${rateDigits ? ' × 100' : ''} = ${value(name, figures)}`;
  };

  const change: MetricWords['change'] = (name, { [name]: now }, { [name]: before }) => {
    const { better, rateDigits }: Metric = DEFINITIONS[name];
    if (now === null || before === null || (before === 0 && !rateDigits)) return undefined;
    const moved = Number((rateDigits ? now - before : (100 * (now - before)) / before).toFixed(rateDigits));
    const amount = Math.abs(moved);
    const text = rateDigits ? t('metrics.points', { value: format.number(amount) }) : format.rate(amount, 0);
    if (moved === 0) return { text, tone: 'neutral' };
    const rose = moved > 0;
    return { text: `${rose ? '▲' : '▼'} ${text}`, tone: rose === (better === 'higher') ? 'good' : 'bad' };
  };

  return { value, working, change };
}
