import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, size, space, surfaces } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { ChoiceProps } from './Chips';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
}

/** Switches between two or three views of one screen. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  const isWide = useIsWide();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isWide && styles.short]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'main' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={size.iconSmall} />}
            <Text
              variant={options.length > 2 ? 'label' : 'strong'}
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surfaces.row, flexDirection: 'row', padding: space.hair },
  short: { width: size.card, maxWidth: '100%' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.control - space.hair,
  },
  chosen: { backgroundColor: palette.border },
});
