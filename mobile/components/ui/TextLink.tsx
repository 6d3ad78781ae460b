import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  color?: TextColor;
}

/** A few blue words that lead somewhere, such as "View all". */
export function TextLink({ label, onPress, color = 'accent', style, ...rest }: TextLinkProps): ReactNode {
  return (
    <Touchable role="link" onPress={() => onPress()} style={[styles.link, style]} {...rest}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
});
