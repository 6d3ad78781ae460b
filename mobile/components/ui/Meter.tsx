import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones, type Tone } from '@/constants/colors';
import { radius, size } from '@/constants/theme';

interface MeterProps {
  parts: { value: number; tone: Tone }[];
  max: number;
  thick?: boolean;
}

/** A bar filled by one or more shares. The figures stand beside it in words, so screen readers skip it. */
export function Meter({ parts, max, thick }: MeterProps): ReactNode {
  return (
    <View aria-hidden style={[styles.track, thick && styles.thick]}>
      {parts
        .filter(({ value }) => value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            style={[styles.part, { width: `${(100 * value) / max}%`, backgroundColor: tones[tone].fill }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: size.bar,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.raised,
  },
  thick: { height: size.meter },
  part: { minWidth: size.bar },
});
