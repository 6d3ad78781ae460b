import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { icons } from '@/constants/icons';
import { size as sizes } from '@/constants/theme';
import { colorOf, type TextColor } from './Text';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** A line glyph. It is decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, color = 'main', size = sizes.icon }: IconProps): ReactNode {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph color={colorOf(color)} size={size} />
    </View>
  );
});
