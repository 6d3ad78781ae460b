import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, size, space, surfaces } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Several lines instead of one that scrolls. */
  wrap?: boolean;
}

/** One choice among a few, such as a range or a filter. */
export function Chips<Value>({ label, options, value, onChange, wrap }: ChipsProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hidden = layout.x + layout.width + space.lg - width;
    if (hidden > 0) scroller.current?.scrollTo({ x: hidden + size.touch, animated: false });
  }

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap ? styles.wrap : styles.line]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={(event) => chosen && reveal(event)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'main' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The line runs to the edges of the screen, so that a cut chip shows there are more.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { flexDirection: 'row', columnGap: space.sm },
  line: { paddingHorizontal: space.lg },
  wrap: { flexWrap: 'wrap' },
  target: { justifyContent: 'center' },
  chip: {
    ...surfaces.card,
    minHeight: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
});
