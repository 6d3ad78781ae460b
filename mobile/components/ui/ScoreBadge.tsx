import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { THRESHOLD } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import { tints } from './shared-styles';
import { Text } from './Text';

const DOUBTFUL_SCORE = 40;

export const RISK_TONES = { high: 'bad', medium: 'waiting', low: 'good' } as const satisfies Record<string, Tone>;

export interface ScoreProps {
  score: number;
  /** From here up the score is red. */
  threshold?: number;
}

export function riskOf({ score, threshold = THRESHOLD.default }: ScoreProps): keyof typeof RISK_TONES {
  if (score >= threshold) return 'high';
  return score >= DOUBTFUL_SCORE ? 'medium' : 'low';
}

/** A score from 0 to 100 at the end of a row. */
export function ScoreBadge(props: ScoreProps): ReactNode {
  const { t } = useTranslation();
  const tone = RISK_TONES[riskOf(props)];
  return (
    <View role="img" aria-label={t('ui.score', { score: props.score })} style={[styles.badge, tints[tone]]}>
      <Text variant="strong" color={tone}>
        {props.score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: size.score,
    minHeight: size.score,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
