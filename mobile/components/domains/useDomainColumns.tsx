import type { Domain, DomainOverview } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Sparkline } from '@/components/charts/Sparkline';
import { useFraudColumns } from '@/components/reports/useFraudColumns';
import { NameCell, PillsCell } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { IconBubble } from '@/components/ui/IconBubble';
import { joinFacts } from '@/components/ui/join-facts';
import type { PillProps } from '@/components/ui/Pill';
import { useDomains } from '@/hooks/useDomains';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { healthOf, type DomainRow, type DomainSort } from './domain-rows';
import { DomainControls } from './DomainControls';
import { HEALTH_LOOKS, toneOfTrouble } from './health-look';
import { hasTraffic } from './has-traffic';

/** More would make the row taller. The domain's Dashboard has them all. */
const REASONS_SHOWN = 2;

function Trend({ from, adClicks, fakeClicks }: DomainOverview['trend']): ReactNode {
  const { t } = useTranslation();
  const { day, number } = useFormat();
  const facts = {
    from: day(from),
    first: number(adClicks[0]),
    last: number(adClicks.at(-1)),
    most: number(Math.max(...adClicks)),
  };
  return (
    <Sparkline
      label={t('domains.trendReading', facts)}
      lines={[
        { values: adClicks, tone: 'accent' },
        ...(fakeClicks.some(Boolean) ? [{ values: fakeClicks, tone: 'bad' } as const] : []),
      ]}
    />
  );
}

/** The table of all domains. `trendDays` is unknown until their figures have come. */
export function useDomainColumns(trendDays: number | undefined): TableColumn<DomainRow, DomainSort>[] {
  const { t } = useTranslation();
  const { money } = useFormat();
  const fraudColumns = useFraudColumns(({ overview }: DomainRow) => overview);
  const { active } = useDomains();

  function detailOf({ id, hostname, role, ownerEmail }: Domain): string {
    const sharing = role === 'owner' ? [] : [t(`roles.${role}`), ownerEmail];
    return joinFacts(hostname, ...sharing, id === active?.id && t('domains.viewing'));
  }

  function reasonsOf(row: DomainRow): PillProps[] {
    if (healthOf(row) === 'good') return [{ tone: 'good', label: t('domains.healthy') }];
    const troubles = new Set(row.overview?.troubles);
    if (hasTraffic(row.domain)) troubles.delete('unverified');
    else troubles.add('unverified');
    const hidden = troubles.size - REASONS_SHOWN;
    return [...troubles].slice(0, REASONS_SHOWN).map((trouble, index) => ({
      tone: toneOfTrouble(trouble),
      label: joinFacts(t(`domains.troubles.${trouble}`), index === REASONS_SHOWN - 1 && hidden > 0 && `+${hidden}`),
    }));
  }

  return [
    {
      title: t('domains.domain'),
      kind: 'words',
      sort: 'name',
      cell: (row) => (
        <NameCell
          leading={<IconBubble size="small" {...HEALTH_LOOKS[healthOf(row)]} />}
          name={row.domain.displayName}
          detail={detailOf(row.domain)}
        />
      ),
    },
    { title: t('table.status'), kind: 'words', sort: 'status', cell: (row) => <PillsCell pills={reasonsOf(row)} /> },
    {
      title: trendDays ? t('domains.trend', { days: trendDays }) : t('domains.trendTitle'),
      kind: 'short',
      cell: ({ overview }) => overview && <Trend {...overview.trend} />,
    },
    ...fraudColumns,
    {
      title: t('domains.fakeSpend'),
      kind: 'amount',
      sort: 'fakeSpendMicros',
      optional: true,
      cell: ({ overview }) => money(overview?.fakeSpendMicros, overview?.currency),
    },
    {
      title: t('metrics.savingsMicros'),
      kind: 'amount',
      sort: 'savingsMicros',
      optional: true,
      cell: ({ overview }) => money(overview?.savingsMicros, overview?.currency),
    },
    { title: t('settings.protection.title'), kind: 'short', cell: ({ domain }) => <DomainControls domain={domain} /> },
  ];
}
