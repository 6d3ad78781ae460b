import clamp from 'lodash/clamp';
import { Children, use, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { ContentWidth, WidenCell } from './grid-context';

interface GridProps {
  /** The narrowest a cell may be at normal text size. Larger text makes fewer columns. */
  minCell?: number;
  gap?: keyof typeof space;
  /** The padding of a card that the grid stands in. */
  inset?: number;
  /** Lines the columns up like a table's, leaving the last row short. */
  aligned?: boolean;
  children: ReactNode;
}

/** Equal cells in as many columns as the screen holds, with rows of even length: four are 2 + 2, never 3 + 1. */
export function Grid({ minCell = size.tile, gap = 'sm', inset = 0, aligned, children }: GridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [askedWidth, setAskedWidth] = useState(0);
  const cells: ReactNode[] = Children.toArray(children);
  const given = use(ContentWidth);
  const room = (given ?? Math.min(width, size.column) - 2 * space.lg) - 2 * inset;
  const narrowest = Math.max(minCell * fontScale, askedWidth);
  const fitting = clamp(Math.floor((room + space[gap]) / (narrowest + space[gap])), 1, cells.length);
  const rowCount = Math.ceil(cells.length / fitting);
  while (aligned && cells.length < rowCount * fitting) cells.push(null);
  const startOf = (row: number): number => Math.floor((row * cells.length) / rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) => cells.slice(startOf(row), startOf(row + 1)));
  const placed = rows.flatMap((row) => row.map((cell) => ({ cell, columns: row.length })));
  const widthOf = (columns: number): number => (room + space[gap]) / columns - space[gap];

  function widen(columns: number, points: number): void {
    setAskedWidth((asked) => Math.max(asked, widthOf(columns) + points));
  }

  // One wrapping line, so that a cell keeps its state when it moves to another row.
  return (
    <View style={[styles.grid, { rowGap: space[gap], marginHorizontal: -space[gap] / 2 }]}>
      {placed.map(({ cell, columns }, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${Math.floor(100 / columns)}%`, paddingHorizontal: space[gap] / 2 }]}
        >
          <ContentWidth value={given && widthOf(columns)}>
            <WidenCell value={(points) => widen(columns, points)}>{cell}</WidenCell>
          </ContentWidth>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
});
