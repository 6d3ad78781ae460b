import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { IconBubble } from './IconBubble';
import { Text } from './Text';

/** From "A" to the regional indicator symbol for A. Two of those make a flag. */
const INDICATOR_OFFSET = 0x1f1e6 - 0x41;

export function flagOf(country: string): string {
  return String.fromCodePoint(...[...country].map((letter) => letter.charCodeAt(0) + INDICATOR_OFFSET));
}

/** A country's flag at the start of a row, or a globe when the country is unknown. */
export function Flag({ country }: { country: string | null }): ReactNode {
  if (!country) return <IconBubble icon="globe" tone="neutral" />;
  return (
    <Text aria-hidden variant="hero" align="center" allowFontScaling={false} style={styles.flag}>
      {flagOf(country)}
    </Text>
  );
}

const styles = StyleSheet.create({
  flag: { minWidth: size.bubble, flexShrink: 0 },
});
