import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { palette, tones } from '@/constants/colors';
import { size } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { RISK_TONES, riskOf, type ScoreProps } from './ScoreBadge';
import { Text } from './Text';

const circle = {
  cx: size.ring / 2,
  cy: size.ring / 2,
  r: (size.ring - size.dot) / 2,
  strokeWidth: size.dot,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * circle.r;

/** A score from 0 to 100 at the head of a detail screen. */
export function ScoreRing(props: ScoreProps): ReactNode {
  const { t } = useTranslation();
  const { score } = props;
  return (
    <View accessible role="img" aria-label={t('ui.score', { score })} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={size.ring} height={size.ring}>
          <Circle {...circle} stroke={palette.border} />
          <Circle
            {...circle}
            stroke={tones[RISK_TONES[riskOf(props)]].fill}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: size.ring, height: size.ring, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
