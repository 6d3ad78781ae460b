import type { Block } from '@clickweir/contract';
import { parseBlockValue } from '@clickweir/contract/light';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { BlockRow } from '@/components/blocks/BlockRow';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { LinkedBlock } from '@/components/blocks/LinkedBlock';
import { SelectionButtons } from '@/components/blocks/SelectionButtons';
import { SlotMeter } from '@/components/blocks/SlotMeter';
import { useSyncWatch } from '@/components/blocks/useSyncWatch';
import { ListLinks } from '@/components/check/ListLinks';
import { CopyForGoogle } from '@/components/exclusions/CopyForGoogle';
import { OutsideNotice } from '@/components/exclusions/OutsideNotice';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { NoMatch } from '@/components/ui/NoMatch';
import { SearchField } from '@/components/ui/SearchField';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useMay } from '@/hooks/useMay';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { useSelection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

const FILTERS = {
  all: {},
  ips: { kind: 'ip' },
  ranges: { kind: 'range' },
  devices: { kind: 'device' },
  auto: { source: 'auto' },
  manual: { source: 'manual' },
  pending: { syncState: 'pending' },
  failed: { syncState: 'failed' },
  removing: { syncState: 'removing' },
} as const;
type Filter = keyof typeof FILTERS;
const FILTER_NAMES = Object.keys(FILTERS) as Filter[];

const setFilter = (filter: Filter): void => router.setParams({ state: filter === 'all' ? undefined : filter });

export default function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const { state, blockId } = useLocalSearchParams<{ state?: string; blockId?: string }>();
  const filter = FILTER_NAMES.find((name) => name === state) ?? 'all';
  const [openedId, setOpenedId] = useState<string>();
  const list = useRef<FlashListRef<Block>>(null);
  const input = { query: { domainId: useActiveDomain().id, ...FILTERS[filter], q } };
  const query = usePagedQuery('listBlocks', input);
  useSyncWatch('listBlocks', input, query.items);
  const [mayAdd, mayImport, mayRemove] = [useMay('createBlock'), useMay('importBlocks'), useMay('removeBlocks')];
  const selection = useSelection(mayRemove ? query.items.filter(({ syncState }) => syncState !== 'removing') : []);
  const opened = query.items.find(({ id }) => id === openedId);
  if (openedId && !opened) setOpenedId(undefined);
  const filters = FILTER_NAMES.map((value) => ({ value, label: t(`blocks.filters.${value}`) }));
  // Google itself is asked only about a whole address, since each look spends quota.
  const outside = q !== undefined && { q, stored: 'fault' in parseBlockValue('ip', q) };

  /** Leaves the whole list showing from its top, where the new blocks will be. */
  function addOn(screen: '/blocked/add' | '/blocked/import'): void {
    setFilter('all');
    field.onChangeText('');
    list.current?.scrollToTop({ animated: false });
    router.push(screen);
  }

  return (
    <Screen
      title={t('blocks.title')}
      back="/visitors"
      domainSwitcher
      scroll={false}
      actions={
        <>
          <IconButton icon="user-check" label={t('allowlist.title')} onPress={() => router.push('/allowlist')} />
          {mayImport && (
            <IconButton icon="upload" label={t('blockImport.title')} onPress={() => addOn('/blocked/import')} />
          )}
        </>
      }
      footer={
        selection.isOn ? (
          <SelectionButtons selection={selection} />
        ) : (
          mayAdd && <Button label={t('blocks.add')} onPress={() => addOn('/blocked/add')} />
        )
      }
    >
      <PagedList
        ref={list}
        query={query}
        header={
          <>
            <SlotMeter />
            <CopyForGoogle list="addresses" />
            <SearchField label={t('blocks.search')} {...field} />
            <Chips label={t('ui.filter')} options={filters} value={filter} onChange={setFilter} />
            {outside && query.items.length > 0 && <OutsideNotice {...outside} />}
            <ListLinks search={q} selection={selection} hasMore={query.hasMore} />
          </>
        }
        renderItem={(block) =>
          selection.isOn && selection.selectable.includes(block) ? (
            <BlockRow
              block={block}
              selected={selection.chosen.includes(block)}
              onPress={() => selection.toggle(block)}
            />
          ) : (
            <BlockRow block={block} onPress={() => setOpenedId(block.id)} />
          )
        }
        empty={
          outside ? (
            <OutsideNotice {...outside} otherwise={<NoMatch />} />
          ) : filter !== 'all' ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="shield-check"
              tone="good"
              title={t('blocks.empty.title')}
              message={t(mayAdd ? 'blocks.empty.message' : 'blocks.empty.viewing')}
            />
          )
        }
      />
      {opened && <BlockSheet block={opened} onClose={() => setOpenedId(undefined)} />}
      {!!blockId && <LinkedBlock id={blockId} onClose={() => router.setParams({ blockId: undefined })} />}
    </Screen>
  );
}
