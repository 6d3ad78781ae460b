import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Inline } from './Inline';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Toggle, type ToggleProps } from './Toggle';

type SwitchRowProps = ToggleProps & Pick<SettingsRowProps, 'icon' | 'tone' | 'hint'>;

/** A setting that is on or off. A tap on its words flips it too. */
export function SwitchRow({ icon, tone, hint, ...toggle }: SwitchRowProps): ReactNode {
  const { value, disabled, onChange } = toggle;
  const flip = onChange && !disabled ? (): void => onChange(!value) : undefined;
  return (
    <Inline gap="md">
      <Pressable accessible={false} tabIndex={-1} disabled={!onChange} onPress={flip} style={styles.words}>
        <SettingsRow icon={icon} tone={tone} label={toggle.label} hint={hint} />
      </Pressable>
      <Toggle {...toggle} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
