import type { UtmList } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { joinFacts } from '@/components/ui/join-facts';
import { size } from '@/constants/theme';
import { UTM_LISTS } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import { fraudFacts } from './fraud-facts';
import { largest } from './RankedBar';
import { RANKING_PAGE_SIZE, RankingCard } from './RankingCard';

function UtmCard({ by }: { by: UtmList }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePagedQuery('listUtm', { query: { ...useReportScope(), by, limit: RANKING_PAGE_SIZE } });
  const max = largest(query.items, 'visits');
  return (
    <RankingCard
      list={by}
      query={query}
      empty={t('reports.noVisits')}
      figuresOf={(row) => ({
        figure: t('metrics.visitCount', { count: row.visits }),
        detail: row.adClicks > 0 ? joinFacts(fraudFacts(row, t), format.rate(row.fraudRate)) : undefined,
        value: row.visits,
        max,
        tone: 'accent',
      })}
    />
  );
}

/** Where visits come from and where they land. */
export function UtmCards(): ReactNode {
  return (
    <Grid minCell={size.panel} gap="md">
      {UTM_LISTS.map((by) => (
        <UtmCard key={by} by={by} />
      ))}
    </Grid>
  );
}
