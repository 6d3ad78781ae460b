import clamp from 'lodash/clamp';
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { WidenCell } from './grid-context';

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
  const room = Math.min(width, size.column) - 2 * (space.lg + inset);
  const narrowest = Math.max(minCell * fontScale, askedWidth);
  const fitting = clamp(Math.floor((room + space[gap]) / (narrowest + space[gap])), 1, cells.length);
  const rowCount = Math.ceil(cells.length / fitting);
  while (aligned && cells.length < rowCount * fitting) cells.push(null);
  const startOf = (row: number): number => Math.floor((row * cells.length) / rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) => cells.slice(startOf(row), startOf(row + 1)));

  function widen(columns: number, points: number): void {
    const cellWidth = (room + space[gap]) / columns - space[gap];
    setAskedWidth((asked) => Math.max(asked, cellWidth + points));
  }

  return (
    <View style={{ gap: space[gap] }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: space[gap] }]}>
          {row.map((cell, index) => (
            <View key={index} style={styles.cell}>
              <WidenCell value={(points) => widen(row.length, points)}>{cell}</WidenCell>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
