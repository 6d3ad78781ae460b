import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { palette, tones } from '@/constants/colors';
import { radius, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

const STEPS = ['domain', 'snippet', 'verify', 'connect'] as const;
export type Step = (typeof STEPS)[number];

interface SetupStepProps extends Pick<ScreenProps, 'back' | 'footer' | 'children'> {
  step: Step;
}

/** The frame of one step of the set-up: progress dots, what the step is for, and its content. */
export function SetupStep({ step, children, ...screen }: SetupStepProps): ReactNode {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step);
  const progress = t('setup.progress', { step: reached + 1, total: STEPS.length });
  return (
    <Screen key={step} narrow title={t(`setup.${step}.title`)} subtitle={progress} {...screen}>
      <Inline aria-hidden>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.dot, index <= reached && styles.reached, name === step && styles.current]} />
        ))}
      </Inline>
      <Text color="secondary">{t(`setup.${step}.lead`)}</Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round, backgroundColor: palette.borderStrong },
  reached: { backgroundColor: tones.accent.fill },
  current: { width: space.xxl },
});
