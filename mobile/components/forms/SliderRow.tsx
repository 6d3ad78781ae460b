import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { palette, tones } from '@/constants/colors';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface SliderRowProps extends Pick<SettingsRowProps, 'icon' | 'tone' | 'label' | 'hint'> {
  min: number;
  max: number;
  value: number;
  /** Left out for someone who may not change it, who then sees only the value. */
  onChange?: (value: number) => void;
  children?: ReactNode;
}

/** A whole number on a slider, with a button at each end for single steps and for the keyboard. */
export function SliderRow({ min, max, value, onChange, children, ...row }: SliderRowProps): ReactNode {
  const { t } = useTranslation();
  const { label } = row;
  // Fed back into the slider during a drag, the value would make the thumb stutter on Android.
  const [dragged, setDragged] = useState<number | null>(null);
  const heading = <SettingsRow {...row} control={<Text variant="figure">{dragged ?? value}</Text>} />;
  if (!onChange) return heading;

  return (
    <View style={styles.row}>
      {heading}
      <Inline>
        <IconButton
          icon="minus"
          label={t('settings.slider.lower', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <View style={styles.track}>
          <Slider
            tapToSeek
            accessibilityLabel={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            step={1}
            minimumValue={min}
            maximumValue={max}
            value={value}
            minimumTrackTintColor={tones.accent.fill}
            maximumTrackTintColor={palette.borderStrong}
            thumbTintColor={palette.text}
            onSlidingStart={setDragged}
            onValueChange={dragged === null ? onChange : setDragged}
            onSlidingComplete={(chosen) => {
              setDragged(null);
              onChange(chosen);
            }}
          />
        </View>
        <IconButton
          icon="plus"
          label={t('settings.slider.raise', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
  // A browser would take a drag to the right for its Back gesture.
  track: { flex: 1, ...Platform.select({ web: { touchAction: 'none' } }) },
});
