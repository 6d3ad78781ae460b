import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { cellStyle, isNumeric, type TableColumn } from './columns';
import type { RowFocus } from './useRowFocus';

interface TableRowProps<Item> {
  item: Item;
  index: number;
  columns: readonly TableColumn<Item>[];
  focus: RowFocus;
  onOpen: () => void;
  /** Null leaves the place of a checkbox empty. */
  checkbox?: ReactNode;
  testID?: string;
}

/** A press anywhere opens the row. For the keyboard and screen readers, its first cell is the button that does. */
export function TableRow<Item>(props: TableRowProps<Item>): ReactNode {
  const { item, index, columns, onOpen, checkbox, testID, focus } = props;
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  const focusWithin = { onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) };

  function contentOf({ cell, kind }: TableColumn<Item>, isName: boolean): ReactNode {
    const content = cell(item);
    if (typeof content !== 'string') return content;
    return (
      <Text variant={isName ? 'strong' : 'small'} color="main" align={isNumeric(kind) ? 'right' : undefined}>
        {content}
      </Text>
    );
  }

  return (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      testID={testID}
      onPress={onOpen}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.row, (isHovered || hasFocus) && styles.lit]}
      {...Platform.select({ web: { onKeyDown: focus.onKeyDown } })}
    >
      {checkbox !== undefined && (
        <View role="cell" style={styles.checkbox} {...focusWithin}>
          {checkbox}
        </View>
      )}
      {columns.map((column, place) => (
        <View key={column.title} role="cell" style={cellStyle(column.kind)} {...focusWithin}>
          {place === 0 ? (
            <Pressable {...focus.name} role="button" onPress={onOpen} style={styles.name}>
              {contentOf(column, true)}
            </Pressable>
          ) : (
            contentOf(column, false)
          )}
        </View>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    minHeight: size.tableRow,
    borderTopWidth: size.border,
    borderTopColor: palette.divider,
  },
  lit: { backgroundColor: palette.screen },
  checkbox: { width: size.touch, justifyContent: 'center' },
  name: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
});
