import type { Placement, Suspicion } from '@clickweir/contract';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { useRowNames } from '@/components/reports/useRowNames';
import { joinFacts, unbroken } from '@/components/ui/join-facts';
import type { Translate } from '@/i18n';

export function usePlacementName(): (placement: Placement) => string {
  const nameOf = useRowNames('placement');
  return ({ name, value, kind }) =>
    name ?? (kind === 'app' ? value.replace(/^mobileapp::\d-/, '') : nameOf(value).name);
}

/** "38 clicks, and nobody read the page; elsewhere 3 in 10 do." */
export function whySuspect({ clicks, readers, readersElsewhere: percent }: Suspicion, t: Translate): string {
  const share = percent >= 10 ? { count: Math.round(percent / 10), total: 10 } : { count: percent, total: 100 };
  const values = { clicks, elsewhere: t('placements.why.elsewhere', share) };
  return readers === 0 ? t('placements.why.nobody', values) : t('placements.why.few', { ...values, count: readers });
}

export function placementFacts(placement: Placement, t: Translate): string {
  const { adClicks, reportedClicks, readers, conversions } = placement;
  if (adClicks === 0) {
    return reportedClicks
      ? t('placements.onlyReported', { count: reportedClicks })
      : t('metrics.adClickCount', { count: 0 });
  }
  return joinFacts(
    fraudFacts(placement, t),
    unbroken(t('placements.readerCount', { count: readers })),
    unbroken(t('placements.conversionCount', { count: conversions })),
  );
}
