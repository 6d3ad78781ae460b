import type { VisitorFilter, VisitorSort } from '@clickweir/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListLinks } from '@/components/check/ListLinks';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { NothingYet } from '@/components/reports/NothingYet';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { NoMatch } from '@/components/ui/NoMatch';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { Toolbar } from '@/components/ui/Toolbar';
import { ChosenVisitors } from '@/components/visitors/ChosenVisitors';
import { useVisitorColumns } from '@/components/visitors/useVisitorColumns';
import { VisitorRow } from '@/components/visitors/VisitorRow';
import { VISITOR_FILTERS, VISITOR_SORTS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useIsWide } from '@/hooks/useIsWide';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { useSelection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

const openVisitor = ({ id }: { id: string }): void => router.push(`/visitor/${id}`);

export default function VisitorsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: domainId, fraudThreshold } = useActiveDomain();
  const { q, field } = useSearch();
  const [filter, setFilter] = useState<VisitorFilter>('all');
  const [sort, setSort] = useState<VisitorSort>('lastSeen');
  const query = usePagedQuery('listVisitors', { query: { domainId, filter, sort, q } });
  const selection = useSelection(query.items);
  const columns = useVisitorColumns();
  const isWide = useIsWide();
  const sorts = VISITOR_SORTS.map((value) => ({ value, label: t(`visitors.sorts.${value}`) }));
  const filters = VISITOR_FILTERS.map((value) => ({ value, label: t(`visitors.filters.${value}`) }));
  const blockedList = (
    <IconButton icon="ban" label={t('settings.manage.blocked')} onPress={() => router.push('/blocked')} />
  );
  return (
    <Screen
      title={t('tabs.visitors')}
      domainSwitcher
      bell
      fill
      actions={blockedList}
      scroll={false}
      footer={selection.isOn && <ChosenVisitors selection={selection} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <Toolbar>
              <SearchField label={t('visitors.search')} {...field} />
              <Chips label={t('ui.filter')} options={filters} value={filter} onChange={setFilter} />
            </Toolbar>
            {!isWide && <Segmented label={t('ui.sortBy')} options={sorts} value={sort} onChange={setSort} />}
            <ListLinks search={q} selection={selection} hasMore={query.hasMore} />
          </>
        }
        renderItem={(visitor) => (
          <VisitorRow
            visitor={visitor}
            threshold={fraudThreshold}
            selected={selection.isOn ? selection.chosen.includes(visitor) : undefined}
            onPress={() => (selection.isOn ? selection.toggle(visitor) : openVisitor(visitor))}
          />
        )}
        table={{
          label: t('tabs.visitors'),
          columns,
          // The server's indexes give only the highest first.
          sorting: { sort, order: 'desc' },
          onSort: (sorting) => setSort(sorting.sort),
          onOpen: openVisitor,
          selection: { ...selection, nameOf: ({ ip }) => ip },
          rowTestID: 'visitor',
        }}
        empty={
          q ? (
            <NoMatch />
          ) : (
            <NothingYet
              icon="users"
              title={t(`visitors.empty.${filter}.title`)}
              message={t(`visitors.empty.${filter}.message`, { fraudThreshold })}
            />
          )
        }
      />
    </Screen>
  );
}
