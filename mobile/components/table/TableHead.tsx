import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { ARROW_ROOM, cellStyles, isNumeric, type Sorting, type TableColumn } from './columns';

const ORDERS = {
  asc: { name: 'ascending', icon: 'arrow-up', reversed: 'desc' },
  desc: { name: 'descending', icon: 'arrow-down', reversed: 'asc' },
} as const;

export interface SortProps<Key extends string> {
  sorting?: Sorting<Key>;
  onSort?: (sorting: Sorting<Key>) => void;
}

interface TableHeadProps<Item, Key extends string> extends SortProps<Key> {
  columns: readonly TableColumn<Item, Key>[];
  checkbox?: ReactNode;
}

/** The columns' titles, which stay in view in a browser. A press sorts by one, and another reverses it. */
export function TableHead<Item, Key extends string>(props: TableHeadProps<Item, Key>): ReactNode {
  const { columns, sorting, onSort, checkbox } = props;
  return (
    <View role="row" aria-rowindex={1} style={styles.head}>
      {!!checkbox && <View role="columnheader">{checkbox}</View>}
      {columns.map(({ title, kind, sort, firstOrder = kind === 'words' ? 'asc' : 'desc' }) => {
        const order = sorting && sorting.sort === sort ? ORDERS[sorting.order] : undefined;
        const label = (
          <Text variant="label" color={order ? 'main' : 'secondary'} align={isNumeric(kind) ? 'right' : undefined}>
            {title}
          </Text>
        );
        return (
          <View key={title} role="columnheader" aria-sort={order?.name} style={cellStyles[kind]}>
            {sort && onSort ? (
              <Touchable
                onPress={() => onSort({ sort, order: order?.reversed ?? firstOrder })}
                style={[styles.button, isNumeric(kind) && styles.numeric]}
              >
                {label}
                <Icon
                  name={order?.icon ?? 'chevrons-up-down'}
                  color={order ? 'accent' : 'faint'}
                  size={size.iconTiny}
                />
              </Touchable>
            ) : (
              label
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    zIndex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.card - size.border,
    borderTopRightRadius: radius.card - size.border,
    backgroundColor: palette.raised,
    ...Platform.select({ web: { position: 'sticky', top: 0 } }),
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.small },
  numeric: { justifyContent: 'flex-end', marginRight: -ARROW_ROOM },
});
