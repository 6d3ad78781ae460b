import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Inline } from '@/components/ui/Inline';
import { Meter } from '@/components/ui/Meter';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';

export interface RankedBarProps {
  name: string;
  leading?: ReactNode;
  figure: string;
  /** A line of its own below the bar. */
  detail?: string;
  value: number;
  /** The largest value in the list, which fills the bar. */
  max: number;
  tone?: Tone;
}

/** One line of a ranking: a name, its figure and a bar. */
export function RankedBar({ name, leading, figure, detail, value, max, tone = 'bad' }: RankedBarProps): ReactNode {
  return (
    <RowContent leading={leading}>
      <Column gap="xs">
        <Inline spread>
          <Text>{name}</Text>
          <Text variant="strong" style={styles.figure}>
            {figure}
          </Text>
        </Inline>
        <Meter parts={[{ value, tone }]} max={max} />
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Column>
    </RowContent>
  );
}

export function largest<Key extends string>(rows: readonly Record<Key, number | null>[], key: Key): number {
  return rows.reduce((max, row) => Math.max(max, row[key] ?? 0), 0);
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0 },
});
