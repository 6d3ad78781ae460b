import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { typography } from '@/constants/theme';
import { Text, type TextColor } from './Text';

/** The width of a bold tabular digit, in ems, in the system fonts. */
const DIGIT_WIDTH = 0.62;

interface FigureProps {
  value: string;
  variant?: 'hero' | 'title' | 'figure' | 'strong';
  color?: TextColor;
}

/** A number that shrinks to fit its cell, since a wrapped or cut amount would be misread. */
export function Figure({ value, variant = 'figure', color }: FigureProps): ReactNode {
  const [room, setRoom] = useState(0);
  const { fontScale } = useWindowDimensions();
  const full = typography[variant].fontSize;
  const fontSize = room > 0 ? Math.min(full, room / (value.length * DIGIT_WIDTH * fontScale)) : full;
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Text variant={variant} color={color} style={{ fontSize }}>
        {value}
      </Text>
    </View>
  );
}
