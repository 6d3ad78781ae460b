import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones, type Tone } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { tints } from './shared-styles';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  /** An outline without a dot, for what is absent or unknown. */
  quiet?: boolean;
}

/** A status: a dot and a word, never a colour alone. */
export function Pill({ label, tone = 'neutral', quiet }: PillProps): ReactNode {
  return (
    <View style={styles.slot}>
      <View style={[styles.pill, quiet ? styles.quiet : tints[tone]]}>
        {!quiet && <View style={[styles.dot, dots[tone]]} />}
        <Text variant={quiet ? 'caption' : 'tag'} color={quiet ? 'secondary' : tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const dots = StyleSheet.create(mapValues(tones, ({ text }) => ({ backgroundColor: text })));

const styles = StyleSheet.create({
  // Keeps the pill as narrow as its word, in a column as in a row.
  slot: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: palette.clear,
  },
  quiet: { borderColor: palette.border },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
