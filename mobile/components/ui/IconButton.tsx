import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, size, space, surfaces } from '@/constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE = 99;

interface IconButtonProps extends Action {
  icon: IconName;
  badge?: number;
  /** Without the round frame, for use inside a field or a row. */
  bare?: boolean;
  disabled?: boolean;
}

/** A round button that shows only a glyph. Its label is what screen readers say. */
export function IconButton({ icon, label, onPress, badge = 0, bare, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !bare && styles.framed]}
    >
      <Icon name={icon} color={bare ? 'secondary' : 'main'} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" maxFontSizeMultiplier={1.3}>
            {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  framed: { ...surfaces.card, borderRadius: radius.round },
  badge: {
    position: 'absolute',
    top: -space.hair,
    right: -space.hair,
    minWidth: size.badge,
    minHeight: size.badge,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.danger,
  },
});
