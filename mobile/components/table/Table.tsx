import { use, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { ContentWidth } from '@/components/ui/grid-context';
import { Memo } from '@/components/ui/Memo';
import { size, space, surfaces } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { columnsThatFit, type TableColumn } from './columns';
import { RowCheckbox } from './RowCheckbox';
import { TableHead, type SortProps } from './TableHead';
import { TableRow, type RowSpec } from './TableRow';
import { useRowFocus } from './useRowFocus';

/** Rows are mounted a few at a time, so that no batch holds up a tap or a scroll. */
const BATCH = { rows: 4, everyMs: 10 };
/** A table of up to so many rows is mounted whole, so that End finds its last row from the start. */
const SHORT_TABLE = 20;
/** How many heights of the window are kept mounted. */
const MOUNTED_WINDOWS = 5;
/** What `aria-rowcount` says of a list whose end is not known yet. */
const UNKNOWN_COUNT = -1;

// Without a deadline, React Native for Web mounts the next batch only when the page is idle, which a busy one never is.
if (Platform.OS === 'web') InteractionManager.setDeadline(BATCH.everyMs);

/** What a screen says about its table. */
export interface TableSpec<Item, Key extends string> extends SortProps<Key>, RowSpec<Item> {
  label: string;
  /** The first one names the row. */
  columns: readonly TableColumn<Item, Key>[];
}

interface Surroundings {
  above: ReactNode;
  below: ReactNode;
}

interface TableProps<Item, Key extends string>
  extends TableSpec<Item, Key>, Surroundings, Pick<ScrollViewProps, 'refreshControl'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The rows are drawn again when this changes. */
  rowsVersion: number;
  hasMore: boolean;
  onEndReached: () => void;
}

interface PageProps extends ScrollViewProps, Surroundings {
  label: string;
  rowCount: number;
  head: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The list's scroll view. What is above and below scrolls with the rows, yet stays outside the element that is the table. */
function Page({ above, below, label, rowCount, head, children, onScroll, ...scrolling }: PageProps): ReactNode {
  const heightAbove = useRef(0);
  // The list measures its rows from the first one. It would take rows below the window to be in view, and mount all at once.
  const reportScroll: ScrollViewProps['onScroll'] = (event) => {
    const contentOffset = { x: 0, y: Math.max(0, event.nativeEvent.contentOffset.y - heightAbove.current) };
    onScroll?.({ ...event, nativeEvent: { ...event.nativeEvent, contentOffset } });
  };
  return (
    <ScrollView {...scrolling} onScroll={reportScroll}>
      <View onLayout={({ nativeEvent }) => (heightAbove.current = nativeEvent.layout.height)}>{above}</View>
      <View style={surfaces.page}>
        <View role="table" aria-label={label} aria-rowcount={rowCount} style={styles.table}>
          {head}
          <View role="rowgroup">{children}</View>
        </View>
      </View>
      {below}
    </ScrollView>
  );
}

/**
 * A sortable table that mounts only the rows near the view. It is a FlatList, since FlashList recycles rows: their order
 * in the page would not be the one on the screen, and the focus would pass to another row.
 */
export function Table<Item, Key extends string>(props: TableProps<Item, Key>): ReactNode {
  const { items, keyOf, rowsVersion, hasMore, onEndReached, refreshControl, above, below } = props;
  const { label, sorting, onSort, onOpen, selection, rowTestID } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const room = (use(ContentWidth) ?? size.column) - space.xl - (selection ? size.touch : 0);
  const columns = columnsThatFit(props.columns, room / fontScale);
  const { tabStop, focusOf } = useRowFocus(items.length);
  const [selectable, chosen] = [new Set(selection?.selectable), new Set(selection?.chosen)];
  const hasAll = chosen.size > 0 && chosen.size === selectable.size;

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const row = {
      item,
      index,
      checked: selectable.has(item) ? chosen.has(item) : undefined,
      isTabStop: index === tabStop,
    };
    return (
      <Memo
        by={[...Object.values(row), rowsVersion, columns.length]}
        draw={() => <TableRow {...row} {...{ columns, onOpen, selection, rowTestID, focusOf }} />}
      />
    );
  }

  const selectAll = selection && (
    <RowCheckbox
      label={t('table.selectAll')}
      checked={hasAll}
      onPress={() => (hasAll ? selection.end() : selection.set(selection.selectable))}
    />
  );
  const head = <TableHead columns={columns} sorting={sorting} onSort={onSort} checkbox={selectAll} />;
  const rowCount = hasMore ? UNKNOWN_COUNT : items.length + 1;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      renderScrollComponent={(scrolling) => <Page {...scrolling} {...{ above, below, label, rowCount, head }} />}
      initialNumToRender={items.length <= SHORT_TABLE ? SHORT_TABLE : BATCH.rows}
      maxToRenderPerBatch={BATCH.rows}
      updateCellsBatchingPeriod={BATCH.everyMs}
      windowSize={MOUNTED_WINDOWS}
      removeClippedSubviews={false}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // A row that takes the focus is scrolled clear of the titles.
  list: { flex: 1, ...Platform.select({ web: { scrollPaddingTop: size.tableRow } }) },
  table: { ...surfaces.card, paddingBottom: space.sm, marginBottom: space.sm },
});
