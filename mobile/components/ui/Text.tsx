import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { palette, tones, type Tone } from '@/constants/colors';
import { typography } from '@/constants/theme';

export type TextVariant = keyof typeof typography;
export type TextColor = 'main' | 'secondary' | 'faint' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** The small variants are secondary unless told otherwise. */
  color?: TextColor;
  align?: 'center' | 'right';
}

const QUIET_VARIANTS: TextVariant[] = ['label', 'small', 'caption'];

const COLORS: Record<TextColor, string> = {
  main: palette.text,
  secondary: palette.textSecondary,
  faint: palette.textFaint,
  ...mapValues(tones, ({ text }) => text),
};

export const colorOf = (color: TextColor): string => COLORS[color];

/** All text in the app, in one of the type scale's steps. */
export function Text({ variant = 'body', color, align, style, ...rest }: TextProps): ReactNode {
  const shade = shades[color ?? (QUIET_VARIANTS.includes(variant) ? 'secondary' : 'main')];
  return <NativeText style={[styles.text, variants[variant], shade, align && styles[align], style]} {...rest} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const variants = StyleSheet.create(typography);
const shades = StyleSheet.create(mapValues(COLORS, (color) => ({ color })));
