import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from './shared-styles';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one below the other, evenly spaced. */
export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
