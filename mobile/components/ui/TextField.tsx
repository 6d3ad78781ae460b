import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { palette, tones } from '@/constants/colors';
import { size, space, surfaces, typography } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where an icon and a placeholder say enough. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** A password: hidden, with a button that shows it. */
  secure?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input, with its hint or its error below it. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, error, hint, secure, icon, trailing, style, onFocus, onBlur, ...input } = props;
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const note = error || hint;
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.frame, icon && styles.withIcon, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          keyboardAppearance="dark"
          placeholderTextColor={palette.textFaint}
          selectionColor={palette.link}
          submitBehavior={input.enterKeyHint === 'next' ? 'submit' : undefined}
          secureTextEntry={secure && !revealed}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secure && (
          <IconButton
            bare
            icon={revealed ? 'eye-off' : 'eye'}
            label={t(revealed ? 'ui.hideText' : 'ui.showText')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      {!!note && (
        <Text id={noteId} variant="small" color={error ? 'bad' : 'faint'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.row, flexDirection: 'row', alignItems: 'center', minHeight: size.control },
  withIcon: { paddingLeft: space.md },
  focused: { borderColor: palette.link },
  invalid: { borderColor: tones.bad.text },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    color: palette.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 3 * size.control, maxHeight: 5 * size.control, textAlignVertical: 'top' },
});
