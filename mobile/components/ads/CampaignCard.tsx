import type { CampaignRow } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { metricWords, PLATFORM_METRICS } from '@/components/dashboard/metrics';
import { openLedger } from '@/components/ledger/address';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { Card } from '@/components/ui/Card';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { Inline } from '@/components/ui/Inline';
import { joinFacts } from '@/components/ui/join-facts';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { OTHER_VALUES } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

const FIGURES = ['costMicros', ...PLATFORM_METRICS] as const;
const STATUS_TONES = { active: 'good', paused: 'waiting', ended: 'neutral' } as const;

function statusOf(word: string): keyof typeof STATUS_TONES {
  if (word === 'ENABLED' || word === 'ACTIVE') return 'active';
  return word.includes('PAUSED') ? 'paused' : 'ended';
}

interface CampaignCardProps {
  campaign: CampaignRow;
  currency: string | null;
}

/** One campaign: its fraud, which opens its clicks, and then the platform's own figures. */
export function CampaignCard({ campaign, currency }: CampaignCardProps): ReactNode {
  const { t } = useTranslation();
  const words = metricWords(useFormat(), t, currency);
  const status = campaign.status === null ? undefined : statusOf(campaign.status);
  const name = campaign.name ?? t('ads.noCampaign');
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      action={status && <Pill label={t(`ads.status.${status}`)} tone={STATUS_TONES[status]} />}
    >
      <Touchable
        role="link"
        onPress={() => openLedger({ platform: campaign.platform, campaignId: campaign.externalId ?? OTHER_VALUES })}
        style={styles.fraud}
      >
        <Inline spread wrap gap="hair">
          <Text variant="label">{t('metrics.fraudRate')}</Text>
          <Text variant="strong">{words.value('fraudRate', campaign)}</Text>
        </Inline>
        <Meter parts={[{ value: campaign.fakeClicks, tone: 'bad' }]} max={campaign.adClicks} />
        <Text variant="caption">
          {joinFacts(fraudFacts(campaign, t), t('ads.blockedVisitors', { count: campaign.blockedVisitors }))}
        </Text>
        <Text variant="label" color="accent">
          {t('ledger.open')}
        </Text>
      </Touchable>
      {campaign.externalId === null ? (
        <Text variant="small">{t('ads.noCampaignHint')}</Text>
      ) : (
        <FigureGrid
          variant="strong"
          figures={FIGURES.map((figure) => [t(`metrics.${figure}`), words.value(figure, campaign)])}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fraud: { gap: space.xs },
});
