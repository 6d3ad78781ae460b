import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Table, type TableSpec } from '@/components/table/Table';
import { Column } from '@/components/ui/Column';
import { ContentWidth } from '@/components/ui/grid-context';
import { Memo } from '@/components/ui/Memo';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHeldUnderModals } from '@/components/ui/StackedModal';
import { TextLink } from '@/components/ui/TextLink';
import { space, surfaces } from '@/constants/theme';
import { useDomains } from '@/hooks/useDomains';
import type { Query } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { keyOfRow, type Row } from '@/store/reads/pages';
import { PullToRefresh } from './PullToRefresh';
import { QueryView } from './QueryView';
import { useRedrawing } from './useRedrawing';

/** How far beyond the view rows are drawn. It is FlashList's own choice on phones, and half of that in a browser. */
const DRAW_DISTANCE = 250;

interface Pages<Item> extends Pick<Query<unknown>, 'data' | 'error' | 'refresh'> {
  asOf?: number | null;
  items: readonly Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface PagedListProps<Item, Key extends string> {
  query: Pages<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Needed only for items that are not a route's own rows. */
  keyOf?: (item: Item) => string;
  /** Search, chips and summaries. They scroll with the list, and stay through every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** What the list is in a wide window. Its Screen needs `fill`. */
  table?: TableSpec<Item, Key>;
  /** Or it is a grid of cards there, each at least this wide. */
  minCard?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that mounts only the rows in view and loads pages as it scrolls. Its Screen needs `scroll={false}`. */
export function PagedList<Item extends object, Key extends string>(props: PagedListProps<Item, Key>): ReactNode {
  const {
    query,
    renderItem,
    keyOf = (item) => keyOfRow(item as Row),
    empty,
    skeleton,
    table,
    minCard = Infinity,
    ref,
  } = props;
  const { header, rowsVersion } = useRedrawing(props);
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { active } = useDomains();
  const pageWidth = use(ContentWidth);
  const isOnPage = useHeldUnderModals(pageWidth !== undefined);
  const column = isOnPage ? styles.onPage : surfaces.column;
  const cardsInLine = Math.max(1, Math.floor((pageWidth ?? 0) / minCard));
  const cardWidth = pageWidth && (pageWidth + space.md) / cardsInLine - space.md;
  const drawCard = (item: Item): ReactNode => (
    <View style={[column, styles.row, isOnPage && styles.card]}>
      <ContentWidth value={cardWidth}>{renderItem(item)}</ContentWidth>
    </View>
  );
  // In a task of its own, apart from the rows that the same scroll brings.
  const loadMoreSoon = (): void => void setTimeout(query.loadMore);
  const more = query.isLoadingMore ? (
    <SkeletonRows count={1} />
  ) : (
    <TextLink role="button" label={t('ui.showMore')} onPress={query.loadMore} />
  );
  const above = header ? <Column style={[column, styles.header]}>{header}</Column> : null;
  const insteadOfRows = (
    <View style={column}>
      <QueryView query={query} skeleton={skeleton}>
        {() => empty}
      </QueryView>
    </View>
  );
  const end = <View style={[column, { paddingBottom: bottom + space.lg }]}>{query.hasMore && more}</View>;

  // By the keys, another domain's list starts at its top.
  if (table && isOnPage) {
    return (
      <Table
        key={active?.id}
        {...table}
        items={query.items}
        keyOf={keyOf}
        rowsVersion={rowsVersion}
        hasMore={query.hasMore}
        onEndReached={loadMoreSoon}
        above={<View style={styles.page}>{above}</View>}
        below={<View style={styles.page}>{query.items.length > 0 ? end : insteadOfRows}</View>}
        refreshControl={<PullToRefresh />}
      />
    );
  }
  return (
    <FlashList
      key={active?.id}
      ref={ref}
      data={query.items}
      numColumns={cardsInLine}
      contentContainerStyle={isOnPage ? styles.page : undefined}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Memo by={[item, rowsVersion, isOnPage, cardWidth]} draw={() => drawCard(item)} />}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={above}
      ListEmptyComponent={insteadOfRows}
      ListFooterComponent={end}
      onEndReached={loadMoreSoon}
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
  // Half of the gap between cards is each card's own, so the page gives up as much at its sides.
  page: { ...surfaces.page, paddingHorizontal: surfaces.page.paddingHorizontal - space.md / 2 },
  onPage: { paddingHorizontal: space.md / 2 },
  card: { paddingBottom: space.md },
  header: { paddingTop: space.xs, paddingBottom: space.md },
  row: { paddingBottom: space.sm },
});
