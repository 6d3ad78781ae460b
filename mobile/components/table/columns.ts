import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { cellWidth, size, space } from '@/constants/theme';

export interface Sorting<Key extends string> {
  sort: Key;
  order: 'asc' | 'desc';
}

export interface TableColumn<Item, Key extends string = string> {
  title: string;
  /** Gives the width and the alignment. Columns of words share the room that the others leave. */
  kind: keyof typeof cellWidth;
  /** A string is set in the table's own type. */
  cell: (item: Item) => ReactNode;
  /** Given where the whole list, and not only the loaded rows, can be sorted by this column. */
  sort?: Key;
  /** By default words ascend and figures descend. */
  firstOrder?: Sorting<Key>['order'];
  /** Left out where the table has no room for it, the last one first. */
  optional?: boolean;
}

export function columnsThatFit<Column extends Pick<TableColumn<never>, 'kind' | 'optional'>>(
  columns: readonly Column[],
  room: number,
): readonly Column[] {
  const spare = columns.filter(({ optional }) => optional).at(-1);
  if (!spare || sumBy(columns, ({ kind }) => cellWidth[kind]) <= room) return columns;
  const rest = columns.filter((column) => column !== spare);
  return columnsThatFit(rest, room);
}

export const isNumeric = (kind: keyof typeof cellWidth): boolean => kind === 'figure' || kind === 'amount';

/** Kept free beside figures, so that they end where their title does, before its arrow. */
export const ARROW_ROOM = space.xs + size.iconTiny;

function styleOfCell(kind: keyof typeof cellWidth): ViewStyle {
  return {
    flexBasis: cellWidth[kind],
    flexGrow: kind === 'words' ? 1 : 0,
    flexShrink: kind === 'words' ? 1 : 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: isNumeric(kind) ? 'flex-end' : 'flex-start',
    gap: space.sm,
    paddingLeft: isNumeric(kind) ? 0 : space.sm,
    paddingRight: space.sm + (isNumeric(kind) ? ARROW_ROOM : 0),
  };
}

export const cellStyles = StyleSheet.create(
  mapValues(cellWidth, (_, kind) => styleOfCell(kind as keyof typeof cellWidth)),
);
