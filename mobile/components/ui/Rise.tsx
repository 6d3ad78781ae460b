import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { motion, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export const useNativeDriver = Platform.OS !== 'web';

/** Slides its children up into place as they appear, unless the user has asked for less motion. */
export function Rise({ style, ...rest }: ViewProps): ReactNode {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : space.huge));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const rise = Animated.timing(offset, { toValue: 0, duration: motion.steady, easing, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...rest} />;
}
