import type { LedgerClick, RouteResponse } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { FraudTiles } from '@/components/exports/FraudTiles';
import { PagedList } from '@/components/layout/PagedList';
import { SelectLink } from '@/components/layout/SelectLink';
import { NothingYet } from '@/components/reports/NothingYet';
import { RangeChips } from '@/components/reports/RangeChips';
import { MissingDaysNote } from '@/components/reports/MissingDaysNote';
import { ZoneNote } from '@/components/reports/ZoneNote';
import type { SortProps } from '@/components/table/TableHead';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Toolbar } from '@/components/ui/Toolbar';
import { VERDICTS } from '@/generated/constants';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';
import { ClickRow } from './ClickRow';
import { ClickSheet } from './ClickSheet';
import { FilterChips } from './FilterChips';
import { InCommon } from './InCommon';
import { useClickColumns } from './useClickColumns';
import type { Filtering } from './useLedgerFilter';

interface ClickListProps extends SortProps<'at'> {
  switcher: ReactNode;
  filtering: Filtering;
  query: PagedQuery<RouteResponse<'listClicks'>>;
  selection: Selection<LedgerClick>;
}

/** The clicks that pass the filters, below their totals and what they have in common. */
export function ClickList({ switcher, filtering, query, selection, ...sortable }: ClickListProps): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<LedgerClick>();
  const { filter, searchField, change, clear } = filtering;
  const columns = useClickColumns();
  const totals = query.data?.totals;
  const verdicts = [undefined, ...VERDICTS].map((value) => ({ value, label: t(`ledger.filters.${value ?? 'all'}`) }));

  const header = (
    <>
      <Toolbar>
        {switcher}
        {!filter.day && <RangeChips singleClicks />}
      </Toolbar>
      <Toolbar>
        <SearchField label={t('ledger.search')} {...searchField} />
        <Chips
          label={t('ui.filter')}
          options={verdicts}
          value={filter.verdict}
          onChange={(verdict) => change({ verdict })}
        />
        <FilterChips filtering={filtering} example={query.items[0]} />
      </Toolbar>
      {!!filter.day && (
        <>
          <ZoneNote />
          <MissingDaysNote dates={{ from: filter.day, to: filter.day }} />
        </>
      )}
      <FraudTiles {...totals} />
      {!!totals?.deniedClicks && <Text variant="small">{t('ledger.deniedCount', { count: totals.deniedClicks })}</Text>}
      {totals && totals.adClicks > 1 && <InCommon filtering={filtering} adClicks={totals.adClicks} />}
      <SelectLink offersAll selection={selection} hasMore={query.hasMore} />
    </>
  );
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="search"
      title={t('ledger.empty.title')}
      message={t('ledger.noMatch')}
      action={{ label: t('ledger.clearFilters'), onPress: clear }}
    />
  ) : (
    <NothingYet icon="list-checks" title={t('ledger.empty.title')} message={t('ledger.empty.message')} />
  );

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(click) =>
          selection.isOn ? (
            <ClickRow
              click={click}
              selected={selection.chosen.includes(click)}
              onPress={() => selection.toggle(click)}
            />
          ) : (
            <ClickRow click={click} onPress={() => setOpened(click)} />
          )
        }
        table={{
          label: t('ledger.title'),
          columns,
          ...sortable,
          onOpen: setOpened,
          selection: { ...selection, nameOf: ({ ip }) => ip },
          rowTestID: 'click',
        }}
        empty={empty}
      />
      {opened && <ClickSheet click={opened} onFilter={change} onClose={() => setOpened(undefined)} />}
    </>
  );
}
