import type { Domain, DomainOverview } from '@clickweir/contract';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { DomainCard, type DomainCardProps } from '@/components/domains/DomainCard';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { RangeChips } from '@/components/reports/RangeChips';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { joinFacts } from '@/components/ui/join-facts';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useDomains } from '@/hooks/useDomains';
import { useQuery } from '@/hooks/useQuery';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearch } from '@/i18n/search';

const SEARCHABLE_FROM = 6;
const ONE_PAGE = { hasMore: false, isLoadingMore: false, loadMore: () => undefined };

const addDomain = (): void => router.push('/setup');

/** In the overview's order, which is trouble first. A domain too new to be in it leads. */
function cardsOf(domains: Domain[], overviews: DomainOverview[] = []): DomainCardProps[] {
  const placeOf = ({ id }: Domain): number => overviews.findIndex(({ domainId }) => domainId === id);
  return sortBy(domains, placeOf).map((domain) => ({ domain, overview: overviews[placeOf(domain)] }));
}

function NoDomains(): ReactNode {
  const { t } = useTranslation();
  const settings = <IconButton icon="settings" label={t('tabs.settings')} onPress={() => router.push('/account')} />;
  return (
    <Screen centered title={t('domains.title')} actions={settings}>
      <EmptyState
        icon="shield-check"
        title={t('domains.empty.title')}
        message={t('domains.empty.message')}
        action={{ label: t('domains.empty.action'), onPress: addDomain }}
      />
    </Screen>
  );
}

export default function DomainsScreen(): ReactNode {
  const { t, errorText } = useTranslation();
  const { domains } = useDomains();
  const { dates } = useRange();
  const overview = useQuery('getOverview', domains.length > 0 ? { query: dates } : null);
  const [search, setSearch] = useState('');
  if (domains.length === 0) return <NoDomains />;

  const found = domains.filter(({ displayName, hostname }) => matchesSearch(`${displayName} ${hostname}`, search));
  // Without their figures the domains can still be opened and edited.
  const cards = overview.isLoading ? undefined : cardsOf(found, overview.data?.items);
  const unwell = overview.data?.items.filter(({ health }) => health !== 'good').length ?? 0;
  const header = (
    <>
      <RangeChips allDomains />
      {domains.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {overview.error && !overview.data && (
        <Notice
          tone="bad"
          message={errorText(overview.error)}
          action={{ label: t('common.retry'), onPress: overview.refresh }}
        />
      )}
    </>
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('domains.title')}
      subtitle={joinFacts(
        t('domains.count', { count: domains.length }),
        unwell > 0 && t('domains.needAttention', { count: unwell }),
      )}
      footer={<Button icon="plus" label={t('domains.add')} onPress={addDomain} />}
    >
      <PagedList
        query={{ ...overview, ...ONE_PAGE, data: cards, items: cards ?? [] }}
        header={header}
        keyOf={({ domain }) => domain.id}
        renderItem={(card) => <DomainCard {...card} />}
        empty={
          <Text color="secondary" align="center">
            {t('ui.noMatch')}
          </Text>
        }
      />
    </Screen>
  );
}
