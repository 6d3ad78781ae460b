import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Column';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { space, surfaces } from '@/constants/theme';
import { useDomains } from '@/hooks/useDomains';
import type { Query } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { keyOfRow, type Row } from '@/store/reads/pages';
import { PullToRefresh } from './PullToRefresh';
import { QueryView } from './QueryView';

interface Pages<Item> extends Pick<Query<unknown>, 'data' | 'error' | 'refresh'> {
  items: readonly Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface PagedListProps<Item> {
  query: Pages<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Needed only for items that are not a route's own rows. */
  keyOf?: (item: Item) => string;
  /** Search, chips and summaries. They scroll with the list, and stay through every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that mounts only the rows in view and loads pages as it scrolls. Its Screen needs `scroll={false}`. */
export function PagedList<Item extends object>({
  query,
  renderItem,
  keyOf,
  header,
  empty,
  skeleton,
  ref,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { active } = useDomains();
  const more = query.isLoadingMore ? (
    <SkeletonRows count={1} />
  ) : (
    <TextLink role="button" label={t('ui.showMore')} onPress={query.loadMore} />
  );
  return (
    <FlashList
      // Another domain's list starts at its top.
      key={active?.id}
      ref={ref}
      data={query.items}
      keyExtractor={keyOf ?? ((item) => keyOfRow(item as Row))}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={
        <View style={surfaces.column}>
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[surfaces.column, { paddingBottom: bottom + space.lg }]}>{query.hasMore && more}</View>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      // A new sort or filter must not follow the old first row down the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      refreshControl={<PullToRefresh />}
    />
  );
}

const styles = StyleSheet.create({
  header: { ...surfaces.column, paddingTop: space.xs, paddingBottom: space.md },
  row: { ...surfaces.column, paddingBottom: space.sm },
});
