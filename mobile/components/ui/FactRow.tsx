import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Inline } from './Inline';
import { Text, type TextColor } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  color?: TextColor;
}

/** A name and its value, in a RowGroup. A long value gets a line of its own. */
export function FactRow({ label, value, color }: FactRowProps): ReactNode {
  return (
    <Inline spread wrap style={styles.row}>
      <Text variant="label">{label}</Text>
      <Text selectable color={color}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm + space.hair, columnGap: space.lg, rowGap: space.hair },
});
