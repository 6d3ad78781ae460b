import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/colors';
import { radius, size as sizes } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { bubble: sizes.bubbleSmall, glyph: sizes.iconSmall },
  medium: { bubble: sizes.bubble, glyph: sizes.icon },
  large: { bubble: sizes.bubbleLarge, glyph: sizes.iconLarge },
};

interface IconBubbleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A glyph on a round tint of its own colour. */
export function IconBubble({ icon, tone = 'accent', size = 'medium' }: IconBubbleProps): ReactNode {
  const { bubble, glyph } = SIZES[size];
  return (
    <View style={[styles.bubble, { width: bubble, height: bubble, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} size={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
