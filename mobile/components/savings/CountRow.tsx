import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export interface CountRowProps {
  label: string;
  hint: string;
  count: number;
}

/** A number of clicks, with a line that explains it. */
export function CountRow({ label, hint, count }: CountRowProps): ReactNode {
  const format = useFormat();
  return (
    <View accessible style={styles.row}>
      <RowContent pinned trailing={<Text>{format.number(count)}</Text>}>
        <Text variant="label" color="main">
          {label}
        </Text>
        <Text variant="caption">{hint}</Text>
      </RowContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
});
