import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Has a browser skip a screen that lies behind another. Unlike `display: none`, this keeps its layout for the way back. */
export function SkippedBehind({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.slot, !useIsFocused() && styles.skipped]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  skipped: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} }),
});
