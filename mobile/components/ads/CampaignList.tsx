import type { Platform } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { MetaShortcuts } from '@/components/meta/MetaShortcuts';
import { AccountLine } from '@/components/reports/AccountLine';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { RangeChips } from '@/components/reports/RangeChips';
import { SortBar, WORST_FIRST } from '@/components/reports/SortBar';
import type { Sorting } from '@/components/table/columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Tile } from '@/components/ui/Tile';
import { Toolbar } from '@/components/ui/Toolbar';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import { CampaignCard } from './CampaignCard';
import { GoogleShortcuts } from './GoogleShortcuts';

const SORTS = ['fakeClicks', 'fraudRate', 'clicks', 'costMicros', 'name'] as const;

/** One platform's totals and campaigns. */
export function CampaignList({ platform, switcher }: { platform: Platform; switcher: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [sorting, setSorting] = useState<Sorting<(typeof SORTS)[number]>>(WORST_FIRST);
  const query = usePagedQuery('listCampaigns', { query: { ...useReportScope(), platform, ...sorting } });
  const { account, period, totals, currency = null } = query.data ?? {};
  // Without an answer the control stays, since it is the way back to a sort that has one.
  const isSortable = !query.data || query.items.length > 1;

  const header = (
    <>
      <Toolbar>
        {switcher}
        <RangeChips timeZone={period?.timeZone} />
      </Toolbar>
      {account === null && <ConnectPrompt platform={platform} />}
      {account && <AccountLine {...account} />}
      {account && totals && (
        <Grid minCell={size.tileSmall}>
          <Tile label={t('metrics.costMicros')} value={format.money(totals.costMicros, currency)} />
          <Tile label={t('metrics.fakeClicks')} value={format.number(totals.fakeClicks)} />
          <Tile label={t('metrics.blockedVisitors')} value={format.number(totals.blockedVisitors)} />
        </Grid>
      )}
      {platform === 'meta' ? <MetaShortcuts /> : <GoogleShortcuts />}
      {isSortable && <SortBar keys={SORTS} value={sorting} onChange={setSorting} />}
    </>
  );

  return (
    <PagedList
      query={query}
      header={header}
      minCard={size.card}
      skeleton={<SkeletonCards />}
      renderItem={(campaign) => <CampaignCard campaign={campaign} currency={currency} />}
      empty={account && <EmptyState icon="megaphone" title={t('ads.empty.title')} message={t('ads.empty.message')} />}
    />
  );
}
