import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { size, space } from '@/constants/theme';

/** The ruled lines at the foot of a card. */
export function WorkingLines({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.lines}>
      {Children.map(Children.toArray(children), (line) => (
        <View style={styles.line}>{line}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { marginBottom: -space.md },
  line: { borderTopWidth: size.border, borderTopColor: palette.divider },
});
