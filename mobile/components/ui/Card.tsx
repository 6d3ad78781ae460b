import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, surfaces } from '@/constants/theme';
import { Heading, type HeadingProps } from './Section';

interface CardProps extends ViewProps, Partial<HeadingProps> {
  /** As tall as its neighbours in a grid. */
  fill?: boolean;
}

/** The bordered surface that holds one subject. */
export function Card({ title, action, fill, style, children, ...rest }: CardProps): ReactNode {
  return (
    <View style={[styles.card, fill && styles.fill, style]} {...rest}>
      {title !== undefined && <Heading title={title} action={action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: space.lg, gap: space.md },
  fill: { flexGrow: 1 },
});
