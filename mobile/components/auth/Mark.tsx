import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { palette, tones } from '@/constants/colors';
import { mark } from '@/constants/mark';
import { size, space } from '@/constants/theme';

export function Shield({ side }: { side: number }): ReactNode {
  return (
    <Svg aria-hidden width={side} height={side} viewBox={mark.viewBox}>
      <Path d={mark.shield} fill={palette.primary} />
      <Path d={mark.water} fill={tones.info.fill} />
      <Path d={mark.pointer} fill={palette.text} stroke={palette.text} strokeWidth={4} strokeLinejoin="round" />
    </Svg>
  );
}

/** The product's mark over its name. */
export function Mark(): ReactNode {
  return (
    <View style={styles.mark}>
      <Shield side={size.ring} />
      <Text variant="figure">Clickweir</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: space.xs },
});
