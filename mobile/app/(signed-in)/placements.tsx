import type { PlacementSort } from '@clickweir/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSyncWatch } from '@/components/blocks/useSyncWatch';
import { SuffixRow } from '@/components/connect/SuffixRow';
import { CopyForGoogle } from '@/components/exclusions/CopyForGoogle';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SelectLink } from '@/components/layout/SelectLink';
import { ExcludeButtons } from '@/components/placements/ExcludeButtons';
import { usePlacementName } from '@/components/placements/placement-words';
import { PlacementRow } from '@/components/placements/PlacementRow';
import { PlacementSheet } from '@/components/placements/PlacementSheet';
import { useExclusions } from '@/components/placements/useExclusions';
import { usePlacementColumns } from '@/components/placements/usePlacementColumns';
import { NothingYet } from '@/components/reports/NothingYet';
import { RangeChips } from '@/components/reports/RangeChips';
import type { Sorting } from '@/components/table/columns';
import { Chips } from '@/components/ui/Chips';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLACEMENT_FILTERS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useIsWide } from '@/hooks/useIsWide';
import { useMay } from '@/hooks/useMay';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useSelection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

export default function PlacementsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = PLACEMENT_FILTERS.find((name) => name === params.filter) ?? 'all';
  const [sorting, setSorting] = useState<Sorting<PlacementSort>>({ sort: 'suspect', order: 'desc' });
  const isWide = useIsWide();
  const input = { query: { ...useReportScope(), filter, ...sorting } };
  const query = usePagedQuery('listPlacements', input);
  useSyncWatch(
    'listPlacements',
    input,
    query.items.flatMap(({ exclusion }) => exclusion ?? []),
  );
  const autoExclude = useDomainSwitch(useActiveDomain(), 'autoExcludePlacements');
  const exclusions = useExclusions();
  const mayExclude = useMay('excludePlacements');
  const selection = useSelection(
    mayExclude ? query.items.filter(({ excludable, excluded }) => excludable && !excluded) : [],
  );
  const [openedValue, setOpenedValue] = useState<string>();
  const opened = query.items.find(({ value }) => value === openedValue);
  if (openedValue && !opened) setOpenedValue(undefined);
  const { currency = null, openSuspects = [], unconfirmedSuspects = 0 } = query.data ?? {};
  const columns = usePlacementColumns(currency);
  const nameOf = usePlacementName();
  const hasButtons = selection.isOn || exclusions.latest.length > 0 || openSuspects.length > 0;

  const header = (
    <>
      <RangeChips />
      <CopyForGoogle list="placements">
        <SuffixRow hint={t('placements.suffixHint')} />
      </CopyForGoogle>
      <RowGroup footer={t('placements.performanceMax')}>
        <SwitchRow label={t('placements.auto.label')} hint={t('placements.auto.hint')} {...autoExclude} />
      </RowGroup>
      <Chips
        label={t('ui.filter')}
        options={PLACEMENT_FILTERS.map((value) => ({ value, label: t(`placements.filters.${value}`) }))}
        value={filter}
        onChange={(chosen) => router.setParams({ filter: chosen })}
      />
      {!isWide && <SelectLink selection={selection} hasMore={query.hasMore} />}
    </>
  );
  return (
    <Screen
      title={t('placements.title')}
      back="/ads"
      domainSwitcher
      fill
      scroll={false}
      footer={
        mayExclude && hasButtons && <ExcludeButtons {...{ openSuspects, unconfirmedSuspects, selection, exclusions }} />
      }
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(placement) => {
          const isSelectable = selection.isOn && selection.selectable.includes(placement);
          return (
            <PlacementRow
              placement={placement}
              currency={currency}
              selected={isSelectable ? selection.chosen.includes(placement) : undefined}
              onPress={() => (isSelectable ? selection.toggle(placement) : setOpenedValue(placement.value))}
            />
          );
        }}
        table={{
          label: t('placements.title'),
          columns,
          sorting,
          onSort: setSorting,
          onOpen: ({ value }) => setOpenedValue(value),
          selection: mayExclude ? { ...selection, nameOf } : undefined,
          rowTestID: 'placement',
        }}
        empty={
          <NothingYet
            icon="globe"
            title={t(`placements.empty.${filter}.title`)}
            message={t(`placements.empty.${filter}.message`)}
          />
        }
      />
      {opened && (
        <PlacementSheet
          placement={opened}
          currency={currency}
          exclusions={exclusions}
          onClose={() => setOpenedValue(undefined)}
        />
      )}
    </Screen>
  );
}
