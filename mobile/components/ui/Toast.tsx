import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, type Tone } from '@/constants/colors';
import { size, space, surfaces } from '@/constants/theme';
import { Notice } from './Notice';
import { Rise } from './Rise';

export interface ToastProps {
  message: string;
  tone: Tone;
}

/** A short message above the tab bar. It takes no taps, so it is never in the way. */
export function Toast({ message, tone }: ToastProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { bottom: bottom + size.tabBar + space.xl }]}>
      <Rise style={styles.toast}>
        <Notice message={message} tone={tone} />
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    ...surfaces.row,
    width: '100%',
    maxWidth: size.form,
    backgroundColor: palette.bar,
    borderColor: palette.borderStrong,
  },
});
