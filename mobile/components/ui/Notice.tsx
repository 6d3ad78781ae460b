import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { TextLink } from './TextLink';

const ICONS: Partial<Record<Tone, IconName>> = { good: 'circle-check', waiting: 'triangle-alert', bad: 'circle-alert' };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A tinted strip with something the user should know, and maybe what to do about it. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <RowContent
        leading={<Icon name={icon ?? ICONS[tone] ?? 'info'} color={tone} />}
        trailing={action && <TextLink {...action} role="button" color="main" style={styles.action} />}
      >
        {!!title && <Text variant="strong">{title}</Text>}
        <Text variant="label" color={tone}>
          {message}
        </Text>
      </RowContent>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm + space.hair, borderRadius: radius.control },
  action: { marginVertical: -space.sm, maxWidth: size.tile },
});
