import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { Icon } from './Icon';
import { colorOf } from './Text';

/** The mark of a row that can be selected. The row carries the role and the state. */
export function Tick({ checked }: { checked: boolean }): ReactNode {
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="check" size={size.iconSmall} />}
    </View>
  );
}

const DIAMETER = size.icon + space.xs;

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    margin: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: size.border,
    borderColor: colorOf('secondary'),
  },
  checked: { backgroundColor: palette.primary, borderColor: palette.primary },
});
