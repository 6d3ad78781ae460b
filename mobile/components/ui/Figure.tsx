import sumBy from 'lodash/sumBy';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { typography } from '@/constants/theme';
import { WidenCell } from './grid-context';
import { Text, type TextColor } from './Text';

const SMALLEST_SIZE = typography.label.fontSize;

/** About how wide a bold character is in the system fonts, in ems. */
function widthOf(character: string): number {
  if (/\d/.test(character)) return 0.66;
  return /[\s.,]/.test(character) ? 0.32 : 0.85;
}

interface FigureProps {
  value: string;
  variant?: 'hero' | 'title' | 'figure' | 'strong';
  color?: TextColor;
}

/** A wrapped or cut amount would be misread, so a long one shrinks a little, and then has its Grid make room. */
export function Figure({ value, variant = 'figure', color }: FigureProps): ReactNode {
  const [room, setRoom] = useState(0);
  const { fontScale } = useWindowDimensions();
  const widenCell = useEffectEvent(use(WidenCell));
  const full = typography[variant].fontSize;
  const ems = sumBy(Array.from(value), widthOf) * fontScale;
  const fontSize = room > 0 ? Math.min(full, Math.max(SMALLEST_SIZE, room / ems)) : full;
  const lacking = room > 0 ? Math.ceil(ems * SMALLEST_SIZE - room) : 0;

  useEffect(() => {
    if (lacking > 0) widenCell(lacking);
  }, [lacking]);

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Text variant={variant} color={color} style={{ fontSize }}>
        {value}
      </Text>
    </View>
  );
}
