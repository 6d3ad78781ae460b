import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { size, space, surfaces } from '@/constants/theme';
import { Column } from './Column';
import { Section, type HeadingProps } from './Section';
import { Text } from './Text';

interface RowGroupProps extends Partial<HeadingProps> {
  footer?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ title, action, footer, children }: RowGroupProps): ReactNode {
  const group = (
    <Column gap="sm">
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
      {!!footer && <Text variant="small">{footer}</Text>}
    </Column>
  );
  if (title === undefined) return group;
  return (
    <Section title={title} action={action}>
      {group}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingHorizontal: space.lg },
  divided: { borderTopWidth: size.border, borderTopColor: palette.divider },
});
