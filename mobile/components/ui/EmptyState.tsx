import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconBubble } from './IconBubble';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.state}>
      <IconBubble icon={icon} tone={tone} size="large" />
      <Column gap="sm" style={styles.words}>
        <Text variant="figure" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  words: { alignSelf: 'stretch' },
  action: { paddingHorizontal: space.xxl },
});
