import { percentage } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { AccountLine } from '@/components/reports/AccountLine';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { RankedBar } from '@/components/reports/RankedBar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

/** For each campaign, the clicks that Google reports and that never reached the site. */
export function MissingClicks({ controls }: { controls: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePagedQuery('listCampaigns', {
    query: { ...useReportScope(), platform: 'google', sort: 'missingClicks' },
  });
  return (
    <PagedList
      query={{ ...query, items: query.items.filter(({ externalId, trackedClicks }) => externalId && trackedClicks) }}
      header={
        <>
          {controls}
          <Text variant="small">{t('ledger.missing.intro')}</Text>
          {query.data?.account && <AccountLine {...query.data.account} />}
        </>
      }
      renderItem={({ name, trackedClicks, missingClicks }) => (
        <Card accessible testID="campaign">
          <RankedBar
            name={name ?? t('ads.noCampaign')}
            figure={format.rate(percentage(missingClicks, trackedClicks))}
            detail={t('ledger.missing.detail', {
              missingClicks: format.number(missingClicks),
              clicks: format.number(trackedClicks),
            })}
            value={missingClicks ?? 0}
            max={trackedClicks ?? 0}
            tone="waiting"
          />
        </Card>
      )}
      empty={
        query.data?.account ? (
          <EmptyState icon="megaphone" title={t('ledger.empty.title')} message={t('ledger.missing.notYet')} />
        ) : (
          <ConnectPrompt />
        )
      }
    />
  );
}
