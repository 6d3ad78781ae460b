import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface GestureRowProps {
  /** A list reuses its rows. When this changes, the row closes. */
  itemId: string;
  icon: IconName;
  label: string;
  enabled: boolean;
  onAction: () => void;
  onPress: () => void;
  /** Draws the row, with what a press on it should call. */
  children: (onPress: () => void) => ReactNode;
}

/** A row that a swipe to the left pulls aside to show one red action. */
export function GestureRow({ itemId, icon, label, enabled, onAction, onPress, children }: GestureRowProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [pulled, setPulled] = useState<string>();
  const isPulled = pulled === itemId;
  if (pulled && !isPulled) setPulled(undefined);
  useEffect(() => (isPulled ? swipeable.current?.reset : undefined), [isPulled]);

  function act(): void {
    swipeable.current?.close();
    onAction();
  }

  const action = (): ReactNode => (
    <View style={styles.slot}>
      {isPulled && (
        <Touchable onPress={act} style={styles.action}>
          <Icon name={icon} />
          <Text variant="tag" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      testID="swipeable"
      enabled={enabled}
      overshootRight={false}
      renderRightActions={action}
      onSwipeableOpenStartDrag={() => setPulled(itemId)}
      onSwipeableClose={() => setPulled(undefined)}
    >
      {/* A drag with a mouse ends in a click on the row, which is not a press. */}
      {children(() => isPulled || onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  slot: { width: size.swipeAction, paddingLeft: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    borderRadius: radius.control,
    backgroundColor: palette.danger,
  },
});
