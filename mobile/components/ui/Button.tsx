import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { colorOf, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** What a notice, a card or an empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  loading?: boolean;
  /** Lower and narrower, for use inside a card or a row. */
  compact?: boolean;
}

/** A labelled action. It cannot be pressed again while it is loading. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, loading, compact, disabled, style, ...rest } = props;
  const color = variant === 'plain' ? 'accent' : 'main';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={colorOf(color)} />}
      {icon && !loading && <Icon name={icon} color={color} size={compact ? size.iconSmall : size.icon} />}
      <Text variant={compact || variant === 'plain' ? 'strong' : 'heading'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.card, borderColor: palette.borderStrong, borderWidth: size.border },
  danger: { backgroundColor: palette.danger },
  plain: { backgroundColor: palette.clear },
});
