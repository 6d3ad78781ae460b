import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SliderRow } from '@/components/forms/SliderRow';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { THRESHOLD } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

interface ThresholdSliderProps {
  value: number;
  onChange?: (value: number) => void;
  children?: ReactNode;
}

/** A fraud threshold, between its stricter and its more lenient end. */
export function ThresholdSlider({ children, ...slider }: ThresholdSliderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SliderRow
      icon="gauge"
      tone="waiting"
      label={t('settings.protection.threshold')}
      hint={t('settings.protection.thresholdHint')}
      min={THRESHOLD.min}
      max={THRESHOLD.max}
      {...slider}
    >
      <Inline spread style={styles.ends}>
        <Text variant="caption">{t('settings.protection.strict')}</Text>
        <Text variant="caption">{t('settings.protection.lenient')}</Text>
      </Inline>
      {children}
    </SliderRow>
  );
}

const styles = StyleSheet.create({
  ends: { marginTop: space.xs },
});
