import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, tones } from '@/constants/colors';
import { radius, space } from '@/constants/theme';

interface RailItemProps extends Action {
  role: 'tab' | 'link';
  icon: IconName;
  isOpen: boolean;
  /** With the label below the glyph, as in the tab bar. */
  slim: boolean;
}

/** One destination of the side rail. Like the tab bar, it keeps its text size. */
export function RailItem({ role, icon, label, isOpen, slim, onPress }: RailItemProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  const color = isOpen ? 'accent' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isOpen : undefined}
      aria-current={role === 'link' && isOpen ? 'page' : undefined}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.item, slim ? styles.slim : styles.full, isHovered && styles.hovered, isOpen && styles.open]}
    >
      <Icon name={icon} color={color} />
      <Text
        variant={slim ? 'caption' : 'body'}
        color={color}
        align={slim ? 'center' : undefined}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', borderRadius: radius.control },
  full: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  slim: { gap: space.hair, paddingVertical: space.sm },
  hovered: { backgroundColor: palette.raised },
  open: { backgroundColor: tones.accent.tint },
});
