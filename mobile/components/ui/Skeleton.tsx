import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { palette } from '@/constants/colors';
import { motion, opacity, radius, size, space, surfaces } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslation } from '@/hooks/useTranslation';
import { Card } from './Card';
import { Column } from './Column';
import { Inline } from './Inline';
import { useNativeDriver } from './Rise';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

/** A grey shape where content will be. */
export function Skeleton({ width = '100%', height = space.md, round }: SkeletonProps): ReactNode {
  return <View style={[styles.shape, { width, height }, round && styles.round]} />;
}

// In a browser, Animated renders on every frame. That restarts a screen's deferred render, which may then never end.
const BREATHES_IN_CSS = Platform.OS === 'web';

/** Makes the skeletons in it breathe together, and tells screen readers that something is loading. */
export function Loading({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [glow] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still || BREATHES_IN_CSS) return;
    // A list mounts no further rows during an interaction, and this one would not end.
    const steps = [opacity.disabled, 1].map((toValue) =>
      Animated.timing(glow, { toValue, duration: 2 * motion.slow, useNativeDriver, isInteraction: false }),
    );
    const breathing = Animated.loop(Animated.sequence(steps));
    breathing.start();
    return () => breathing.stop();
  }, [glow, still]);
  return (
    <Animated.View
      accessible
      testID="loading"
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity: glow }, BREATHES_IN_CSS && !still && styles.breathing]}
    >
      {children}
    </Animated.View>
  );
}

/** A card with a title and a body of this height. */
export function SkeletonCard({ height = size.row }: { height?: number }): ReactNode {
  return (
    <Card>
      <Skeleton width="45%" />
      <Skeleton height={height} />
    </Card>
  );
}

/** A loading screen of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonCard key={index} height={size.tile} />
      ))}
    </Loading>
  );
}

/** A loading list. */
export function SkeletonRows({ count = 6 }: { count?: number }): ReactNode {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <Inline key={index} gap="md" style={styles.row}>
          <Skeleton round width={size.bubble} height={size.bubble} />
          <Column gap="sm" grow>
            <Skeleton width="45%" />
            <Skeleton width="75%" height={space.sm} />
          </Column>
        </Inline>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radius.small, backgroundColor: palette.divider },
  round: { borderRadius: radius.round },
  group: { gap: space.sm },
  breathing: {
    animationKeyframes: [{ '50%': { opacity: opacity.disabled } }],
    animationDuration: `${4 * motion.slow}ms`,
    animationIterationCount: 'infinite',
  } as ViewStyle,
  row: { ...surfaces.row, minHeight: size.row, padding: space.md },
});
