import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { sortedRows, TROUBLE_FIRST } from '@/components/domains/domain-rows';
import { DomainCard } from '@/components/domains/DomainCard';
import { ExportOverview } from '@/components/domains/ExportOverview';
import { NoDomains } from '@/components/domains/NoDomains';
import { useDomainColumns } from '@/components/domains/useDomainColumns';
import { useOpenDomain } from '@/components/domains/useOpenDomain';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { RangeChips } from '@/components/reports/RangeChips';
import { Button } from '@/components/ui/Button';
import { joinFacts } from '@/components/ui/join-facts';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Toolbar } from '@/components/ui/Toolbar';
import { useDomains } from '@/hooks/useDomains';
import { useIsWide } from '@/hooks/useIsWide';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearch } from '@/i18n/search';

const SEARCHABLE_FROM = 6;
const ONE_PAGE = { hasMore: false, isLoadingMore: false, loadMore: () => undefined };

const addDomain = (): void => router.push('/setup');

export default function DomainsScreen(): ReactNode {
  const { t, errorText } = useTranslation();
  const { domains } = useDomains();
  const { dates } = useRange();
  const overview = useQuery('getOverview', domains.length > 0 ? { query: dates } : null);
  const [search, setSearch] = useState('');
  const [sorting, setSorting] = useState(TROUBLE_FIRST);
  const columns = useDomainColumns(overview.data?.items[0]?.trend.adClicks.length);
  const open = useOpenDomain();
  const isWide = useIsWide();
  const mayAdd = useMay('createDomain');
  if (domains.length === 0) return <NoDomains />;

  const found = domains.filter(({ displayName, hostname }) => matchesSearch(`${displayName} ${hostname}`, search));
  const rows = sortedRows(found, overview.data?.items ?? [], sorting);
  // Without their figures the domains can still be opened and edited.
  const cards = overview.isLoading ? undefined : rows;
  const unwell = overview.data?.items.filter(({ health }) => health !== 'good').length ?? 0;
  const add = mayAdd && <Button compact={isWide} icon="plus" label={t('domains.add')} onPress={addDomain} />;
  const header = (
    <>
      <Toolbar>
        <RangeChips allDomains />
        {domains.length >= SEARCHABLE_FROM && (
          <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
        )}
      </Toolbar>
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
      fill
      scroll={false}
      title={t('domains.title')}
      subtitle={joinFacts(
        t('domains.count', { count: domains.length }),
        unwell > 0 && t('domains.needAttention', { count: unwell }),
      )}
      actions={
        <>
          <ExportOverview />
          {isWide && add}
        </>
      }
      footer={!isWide && add}
    >
      <PagedList
        query={{ ...overview, ...ONE_PAGE, data: cards, items: cards ?? [] }}
        header={header}
        keyOf={({ domain }) => domain.id}
        renderItem={(card) => <DomainCard {...card} />}
        table={{
          label: t('domains.title'),
          columns,
          sorting,
          onSort: setSorting,
          onOpen: ({ domain }) => open(domain.id),
        }}
        empty={
          <Text color="secondary" align="center">
            {t('ui.noMatch')}
          </Text>
        }
      />
    </Screen>
  );
}
