import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, size as sizes } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { tints } from './shared-styles';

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
  return (
    <View style={[styles.bubble, sides[size], tints[tone]]}>
      <Icon name={icon} color={tone} size={SIZES[size].glyph} />
    </View>
  );
}

const sides = StyleSheet.create(mapValues(SIZES, ({ bubble }) => ({ width: bubble, height: bubble })));

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
