import type { KeywordRow } from '@clickweir/contract';
import type { Translate } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { RankedBarProps } from './RankedBar';

type FraudFigures = Omit<KeywordRow, 'keyword'>;

/** What a fraud rate divides: "10 fake of 40 ad clicks". */
export function fraudFacts(row: FraudFigures, t: Translate): string {
  return t('metrics.fakeOf', {
    fake: t('metrics.fakeCount', { count: row.fakeClicks }),
    adClicks: t('metrics.adClickCount', { count: row.adClicks }),
  });
}

/** A row's fraud rate, as a figure and as the red share of its bar. */
export function fraudBar(row: FraudFigures, t: Translate, format: Format): Omit<RankedBarProps, 'name'> {
  return { figure: format.rate(row.fraudRate), detail: fraudFacts(row, t), value: row.fakeClicks, max: row.adClicks };
}
