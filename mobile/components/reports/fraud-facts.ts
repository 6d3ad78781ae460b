import { joinFacts } from '@/components/ui/join-facts';
import type { Translate } from '@/i18n';

/** "40 ad clicks · 10 fake" */
export function fraudFacts(row: { adClicks: number; fakeClicks: number }, t: Translate): string {
  return joinFacts(
    t('metrics.adClickCount', { count: row.adClicks }),
    t('metrics.fakeCount', { count: row.fakeClicks }),
  );
}
