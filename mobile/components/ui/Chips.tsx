import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { palette } from '@/constants/colors';
import { radius, size, space, surfaces } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Icon } from './Icon';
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
  /** Several lines instead of one that scrolls, as always in a wide window. */
  wrap?: boolean;
}

/** One choice among a few, such as a range or a filter. */
export function Chips<Value>({ label, options, value, onChange, wrap }: ChipsProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const [lineWidth, setLineWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const scrolled = useRef(0);
  const layouts = useRef(new Map<Value, LayoutRectangle>());

  /** Moves the line just enough to show the chosen chip. */
  function reveal(): void {
    const chip = layouts.current.get(value);
    if (!chip) return;
    const [start, end] = [chip.x - size.touch, chip.x + chip.width + size.touch];
    const x = Math.max(0, clamp(scrolled.current, end - width, start));
    if (x !== scrolled.current) scroller.current?.scrollTo({ x, animated: false });
  }

  // The choice can also change on another screen.
  useEffect(reveal, [value, width, lineWidth]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wrap || isWide ? styles.wrap : styles.line, isWide && styles.close]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              layouts.current.set(option.value, layout);
              if (chosen) reveal();
            }}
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
  if (wrap || isWide) return chips;
  return (
    <View style={styles.scroller}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onContentSizeChange={(measured) => setLineWidth(measured)}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
          scrolled.current = contentOffset.x;
          setIsAtEnd(contentOffset.x + width >= contentSize.width - space.lg);
        }}
      >
        {chips}
      </ScrollView>
      {lineWidth - space.lg > width && !isAtEnd && (
        <View style={styles.more}>
          <Icon name="chevron-right" color="secondary" size={size.iconSmall} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: palette.screen,
    pointerEvents: 'none',
  },
  chips: { flexDirection: 'row', columnGap: space.sm },
  line: { paddingHorizontal: space.lg },
  wrap: { flexWrap: 'wrap' },
  close: { columnGap: space.xs },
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
