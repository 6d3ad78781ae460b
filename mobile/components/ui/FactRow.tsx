import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Inline } from './Inline';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface FactRowProps {
  label: string;
  value: string;
  color?: TextColor;
  /** Makes the value a link. */
  onPress?: () => void;
}

/** A name and its value, in a RowGroup. A long value gets a line of its own. */
export function FactRow({ label, value, color, onPress }: FactRowProps): ReactNode {
  const row = (
    <Inline spread wrap style={styles.row}>
      <Text variant="label">{label}</Text>
      <Text selectable={!onPress} color={onPress ? 'accent' : color}>
        {value}
      </Text>
    </Inline>
  );
  if (!onPress) return row;
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  row: { paddingVertical: space.sm + space.hair, columnGap: space.lg, rowGap: space.hair },
});
