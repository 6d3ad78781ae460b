import { parseBlockValue, type Block } from '@clickweir/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { BlockRow } from '@/components/blocks/BlockRow';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { SlotMeter } from '@/components/blocks/SlotMeter';
import { useSyncWatch } from '@/components/blocks/useSyncWatch';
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
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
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
} as const;
type Filter = keyof typeof FILTERS;

export default function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const [filter, setFilter] = useState<Filter>('all');
  const [openedId, setOpenedId] = useState<string>();
  const list = useRef<FlashListRef<Block>>(null);
  const input = { query: { domainId: useActiveDomain().id, ...FILTERS[filter], q } };
  const query = usePagedQuery('listBlocks', input);
  useSyncWatch('listBlocks', input, query.items);
  const opened = query.items.find(({ id }) => id === openedId);
  if (openedId && !opened) setOpenedId(undefined);
  const filters = (Object.keys(FILTERS) as Filter[]).map((value) => ({ value, label: t(`blocks.filters.${value}`) }));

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
          <IconButton icon="upload" label={t('blockImport.title')} onPress={() => addOn('/blocked/import')} />
        </>
      }
      footer={<Button label={t('blocks.add')} onPress={() => addOn('/blocked/add')} />}
    >
      <PagedList
        ref={list}
        query={query}
        header={
          <>
            <SlotMeter />
            <SearchField label={t('blocks.search')} {...field} />
            <Chips label={t('ui.filter')} options={filters} value={filter} onChange={setFilter} />
            {q !== undefined && <OutsideNotice q={q} stored={'fault' in parseBlockValue('ip', q)} />}
          </>
        }
        renderItem={(block) => <BlockRow block={block} onOpen={() => setOpenedId(block.id)} />}
        empty={
          q || filter !== 'all' ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="shield-check"
              tone="good"
              title={t('blocks.empty.title')}
              message={t('blocks.empty.message')}
            />
          )
        }
      />
      {opened && <BlockSheet block={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}
