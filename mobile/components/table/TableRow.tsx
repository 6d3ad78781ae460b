import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';
import { cellStyles, isNumeric, type TableColumn } from './columns';
import { RowCheckbox } from './RowCheckbox';
import type { FocusOf } from './useRowFocus';

/** What a screen says about its table's rows. */
export interface RowSpec<Item> {
  onOpen: (item: Item) => void;
  selection?: Selection<Item> & { nameOf: (item: Item) => string };
  rowTestID?: string;
}

interface TableRowProps<Item> extends RowSpec<Item> {
  item: Item;
  index: number;
  columns: readonly TableColumn<Item>[];
  /** Undefined for a row that cannot be selected. */
  checked: boolean | undefined;
  isTabStop: boolean;
  focusOf: FocusOf;
}

/** Lights up under the pointer and around the focus. Rows pass under the pointer as they scroll, so the cells are spared. */
function LitRow({ children, ...props }: PressableProps & { children: ReactNode }): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Pressable {...props} onPointerEnter={() => setIsHovered(true)} onPointerLeave={() => setIsHovered(false)}>
      <View
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.row, (isHovered || hasFocus) && styles.lit]}
      >
        {children}
      </View>
    </Pressable>
  );
}

/** A press anywhere opens the row. For the keyboard and screen readers, its first cell is the button that does. */
export function TableRow<Item>(props: TableRowProps<Item>): ReactNode {
  const { item, index, columns, selection, checked, rowTestID } = props;
  const { t } = useTranslation();
  const focus = props.focusOf(index, props.isTabStop);
  const onOpen = (): void => props.onOpen(item);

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
    <LitRow
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      testID={rowTestID}
      onPress={onOpen}
      {...Platform.select({ web: { onKeyDown: focus.onKeyDown } })}
    >
      {selection && (
        <View role="cell" style={styles.checkbox}>
          {checked !== undefined && (
            <RowCheckbox
              label={t('table.select', { name: selection.nameOf(item) })}
              checked={checked}
              {...focus.checkbox}
              onPress={() => (checked && selection.chosen.length === 1 ? selection.end() : selection.toggle(item))}
            />
          )}
        </View>
      )}
      {columns.map((column, place) => (
        <View key={column.title} role="cell" style={cellStyles[column.kind]}>
          {place === 0 ? (
            <Pressable {...focus.name} role="button" onPress={onOpen} style={styles.name}>
              {contentOf(column, true)}
            </Pressable>
          ) : (
            contentOf(column, false)
          )}
        </View>
      ))}
    </LitRow>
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
