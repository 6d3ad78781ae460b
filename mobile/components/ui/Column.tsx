import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one below the other, evenly spaced. */
export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
