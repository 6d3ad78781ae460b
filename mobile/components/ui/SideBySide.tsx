import { use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '@/constants/theme';
import { ContentWidth } from './grid-context';
import { SkeletonCards } from './Skeleton';

/** Two columns of cards on a screen that fills a wide window. Elsewhere the right one follows the left. */
export function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const width = use(ContentWidth);
  const half = width ? styles.half : surfaces.none;
  // Where it follows, it begins below the window's edge, and the first frame need not wait for it.
  const hasRight = useDeferredValue(true, !!width);
  return (
    <View style={width ? styles.pair : surfaces.none}>
      <ContentWidth value={width && (width - space.md) / 2}>
        <View style={half}>{left}</View>
        <View style={half}>{hasRight ? right : !!right && <SkeletonCards count={1} />}</View>
      </ContentWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1, gap: space.md },
});
