import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export function LogProgress({ fileName, share }: { fileName: string; share: number }): ReactNode {
  const { t } = useTranslation();
  const { rate } = useFormat();
  const percent = Math.floor(share * 100);
  const label = share < 1 ? t('logs.import.sending', { share: rate(percent, 0) }) : t('logs.import.judging');
  return (
    <Card title={fileName}>
      <Text variant="strong">{label}</Text>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} aria-valuemin={0} aria-valuemax={100}>
        <Meter thick max={1} parts={[{ value: share, tone: 'accent' }]} />
      </View>
      <Text color="secondary">{t('logs.import.keepOpen')}</Text>
    </Card>
  );
}
