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

export function colorOf(color: TextColor): string {
  if (color === 'main') return palette.text;
  if (color === 'secondary') return palette.textSecondary;
  if (color === 'faint') return palette.textFaint;
  return tones[color].text;
}

/** All text in the app, in one of the type scale's steps. */
export function Text({ variant = 'body', color, align, style, ...rest }: TextProps): ReactNode {
  const shade = colorOf(color ?? (QUIET_VARIANTS.includes(variant) ? 'secondary' : 'main'));
  return <NativeText style={[styles.text, typography[variant], { color: shade, textAlign: align }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});
