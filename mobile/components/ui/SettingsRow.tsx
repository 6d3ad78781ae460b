import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, type Tone } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconBubble } from './IconBubble';
import { Inline } from './Inline';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** A flag or any other element, in place of the icon's bubble. */
  leading?: ReactNode;
  value?: string;
  /** A value in large type. Like `value`, it moves below the label rather than break. */
  figure?: string;
  /** Takes the place of the chevron. */
  control?: ReactNode;
  /** Makes the row one of several choices, with a tick when it is the chosen one. */
  selected?: boolean;
  /** More than one of the choices may be ticked. */
  multiple?: boolean;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

function markOf({ loading, control, selected, onPress, destructive }: SettingsRowProps): ReactNode {
  if (loading) return <ActivityIndicator aria-hidden color={palette.link} />;
  if (control !== undefined) return control;
  if (selected !== undefined) return selected && <Icon name="check" color="accent" />;
  return onPress && !destructive && <Icon name="chevron-right" color="faint" size={size.iconSmall} />;
}

/** A row of a RowGroup: a setting, a choice, an action or the way to another screen. */
export function SettingsRow(props: SettingsRowProps): ReactNode {
  const { label, hint, icon, tone, leading, value, selected, multiple, destructive, loading, disabled, onPress } =
    props;
  const bubble = icon && <IconBubble icon={icon} tone={destructive ? 'bad' : tone} />;
  const content = (
    <RowContent pinned leading={leading ?? bubble} trailing={markOf(props)}>
      <Inline spread wrap gap="xs">
        <Text color={destructive ? 'bad' : 'main'}>{label}</Text>
        {!!value && <Text variant="label">{value}</Text>}
        {!!props.figure && <Text variant="figure">{props.figure}</Text>}
      </Inline>
      {!!hint && <Text variant="small">{hint}</Text>}
    </RowContent>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, justifyContent: 'center', paddingVertical: space.md },
});
