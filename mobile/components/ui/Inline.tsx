import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from './shared-styles';

interface InlineProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Moves what does not fit to the next line. */
  wrap?: boolean;
  /** Pushes the first and the last child to opposite ends. */
  spread?: boolean;
}

/** Children side by side, centred on one line. */
export function Inline({ gap = 'sm', wrap, spread, style, ...rest }: InlineProps): ReactNode {
  return <View style={[styles.line, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
