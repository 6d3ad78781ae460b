import type { Breakdown } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import type { Sorting } from '@/components/table/columns';
import { Grid } from '@/components/ui/Grid';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import { fraudBar } from './fraud-facts';
import { RANKING_PAGE_SIZE, RankingCard } from './RankingCard';
import { SortBar, WORST_FIRST } from './SortBar';

const SORTS = ['fakeClicks', 'fraudRate', 'adClicks'] as const;
type FraudSorting = Sorting<(typeof SORTS)[number]>;

function BreakdownCard({ by, sorting }: { by: Breakdown; sorting: FraudSorting }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePagedQuery('listBreakdown', {
    query: { ...useReportScope(), by, ...sorting, limit: RANKING_PAGE_SIZE },
  });
  return (
    <RankingCard
      list={by}
      query={query}
      empty={t('reports.noAdClicks')}
      figuresOf={(row) => fraudBar(row, t, format)}
    />
  );
}

/** Fraud ranked in several ways, side by side and under one sort. */
export function BreakdownCards({ lists }: { lists: Breakdown[] }): ReactNode {
  const [sorting, setSorting] = useState<FraudSorting>(WORST_FIRST);
  return (
    <>
      <SortBar keys={SORTS} value={sorting} onChange={setSorting} />
      <Grid minCell={size.panel} gap="md">
        {lists.map((by) => (
          <BreakdownCard key={by} by={by} sorting={sorting} />
        ))}
      </Grid>
    </>
  );
}
