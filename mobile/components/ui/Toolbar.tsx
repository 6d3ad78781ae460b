import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

/** Controls that share a line in a wide window. On a phone they stack like their neighbours. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsWide() ? styles.line : surfaces.none}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg, rowGap: space.xs },
});
