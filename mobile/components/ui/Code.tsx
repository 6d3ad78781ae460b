import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, space } from '@/constants/theme';
import { Text } from './Text';

/** Text that is meant to be copied exactly, such as a snippet or URL tags. */
export function Code({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.box}>
      <Text selectable variant="small" color="main" style={styles.code}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.bar },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
