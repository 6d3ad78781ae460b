import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Loading, SkeletonCard } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { size } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

const HOLDERS = [
  { holder: 'auto', tone: 'accent' },
  { holder: 'manual', tone: 'manual' },
  { holder: 'otherDomains', tone: 'info' },
  { holder: 'foreign', tone: 'neutral' },
] as const;

/** How many of the Google Ads account's exclusion slots are taken, and by what. */
export function SlotMeter(): ReactNode {
  const { t } = useTranslation();
  const { data: slots, isLoading } = useQuery('getSlots', { query: { domainId: useActiveDomain().id } });
  if (isLoading) {
    return (
      <Loading>
        <SkeletonCard height={size.control} />
      </Loading>
    );
  }
  if (!slots) return null;
  if (!slots.connected) return <ConnectPrompt />;

  const parts = HOLDERS.map((part) => ({ ...part, value: slots[part.holder] })).filter(({ value }) => value > 0);
  const isRotating = slots.used >= slots.rotateFrom && slots.auto > 0;
  const count = (
    <Text variant="label">
      <Text variant="heading">{slots.used}</Text> {t('blocks.slots.of', { limit: slots.limit })}
    </Text>
  );
  return (
    <Card title={t('blocks.slots.title')} action={count}>
      <Meter thick parts={parts} max={slots.limit} />
      {parts.length > 0 && (
        <Inline wrap gap="xs">
          {parts.map(({ holder, tone, value }) => (
            <Pill key={holder} tone={tone} label={t(`blocks.slots.${holder}`, { count: value })} />
          ))}
        </Inline>
      )}
      {isRotating && <Text variant="small">{t('blocks.slots.rotating')}</Text>}
      <TextLink label={t('exclusions.open')} onPress={() => router.push('/exclusions')} />
    </Card>
  );
}
