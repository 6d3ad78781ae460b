import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import type { FocusStop } from './useRowFocus';

interface RowCheckboxProps extends Action, Partial<FocusStop> {
  checked: boolean;
}

/** Selects one row of a table, or all of them. */
export function RowCheckbox({ label, checked, onPress, ...stop }: RowCheckboxProps): ReactNode {
  // React Native for Web lets Space press only a button.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      {...stop}
      onPress={() => onPress()}
      style={styles.box}
      {...Platform.select({ web: { onKeyDown } })}
    >
      <Tick checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
