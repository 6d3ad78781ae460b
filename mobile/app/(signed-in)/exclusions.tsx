import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnectAction } from '@/components/connect/useConnectAction';
import { ExclusionRow } from '@/components/exclusions/ExclusionRow';
import { ForeignEntries } from '@/components/exclusions/ForeignEntries';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { AskOwner } from '@/components/team/AskOwner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatch } from '@/components/ui/NoMatch';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { useTranslation } from '@/hooks/useTranslation';

export default function ExclusionsScreen(): ReactNode {
  const { t, errorText } = useTranslation();
  const format = useFormat();
  const domainId = useActiveDomain().id;
  const { q, field } = useSearch(useLocalSearchParams<{ q?: string }>().q);
  // Asking Google spends its quota, so the list does not refresh by itself, and a search uses the last reading.
  const input = { query: { domainId, q, stored: q !== undefined } };
  const query = usePagedQuery('listExclusions', input, { everyMs: null });
  const { foreign = 0, checkedAt = null, outdated = false } = query.data ?? {};
  const connect = useConnectAction(t('connect.title'));
  const when = format.relative(checkedAt);

  const header = (
    <>
      <Text color="secondary">{t('exclusions.intro')}</Text>
      {outdated && <Notice tone="waiting" message={t('exclusions.outdated', { when })} />}
      <SearchField label={t('exclusions.search')} {...field} />
      {foreign > 0 && !q && <ForeignEntries domainId={domainId} count={foreign} />}
      {checkedAt !== null && !outdated && <Text variant="small">{t('exclusions.checked', { when })}</Text>}
    </>
  );
  const nothingListed = checkedAt ? (
    <EmptyState icon="list-checks" title={t('exclusions.empty.title')} message={t('exclusions.empty.message')} />
  ) : (
    <ConnectPrompt />
  );

  return (
    <Screen title={t('exclusions.title')} back="/blocked" domainSwitcher scroll={false}>
      {query.error?.code === 'connection_expired' || query.error?.code === 'platform_refused' ? (
        <EmptyState
          icon="unplug"
          tone="waiting"
          title={t('exclusions.unreadable')}
          message={errorText(query.error)}
          action={connect}
        >
          {!connect && <AskOwner />}
        </EmptyState>
      ) : (
        <PagedList
          query={query}
          header={header}
          renderItem={(exclusion) => <ExclusionRow domainId={domainId} exclusion={exclusion} />}
          empty={q ? <NoMatch /> : nothingListed}
        />
      )}
    </Screen>
  );
}
