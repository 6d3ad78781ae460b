import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDomains } from '@/hooks/useDomains';
import { useIsWide } from '@/hooks/useIsWide';
import { SideRail } from './SideRail';

/** Puts the rail beside every signed-in screen of a wide window. The navigator stays mounted as the window changes. */
export function RailFrame({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const { active } = useDomains();
  return (
    <View style={styles.frame}>
      {isWide && active && <SideRail />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
