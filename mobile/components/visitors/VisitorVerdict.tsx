import type { Block, VisitorDetail } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { SYNC_TONES } from '@/components/blocks/block-look';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { RowContent } from '@/components/ui/RowContent';
import { riskOf } from '@/components/ui/ScoreBadge';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n';

function standingOf({ kind, syncState }: Block, t: Translate): PillProps {
  const label = syncState === 'synced' ? t(`visitor.blockedAs.${kind}`) : t(`visitor.blockIs.${syncState}`);
  return { label, tone: SYNC_TONES[syncState] };
}

/** The score, what the visitor has cost, and what has been done about it. */
export function VisitorVerdict({ visitor }: { visitor: VisitorDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { adClicks: count, clickCost, blocks, allowlistEntry } = visitor;
  const score = { score: visitor.riskScore, threshold: useActiveDomain().fraudThreshold };
  const clicks = clickCost
    ? t('visitor.cost', { count, cost: format.money(clickCost.micros, clickCost.currency) })
    : t('metrics.adClickCount', { count });
  return (
    <Card>
      <RowContent leading={<ScoreRing {...score} />}>
        <Column gap="xs">
          <Text variant="heading">{t(`visitor.risk.${riskOf(score)}`)}</Text>
          <Text variant="label">{count > 0 ? clicks : t('visitor.noAdClicks')}</Text>
          {allowlistEntry && <Pill label={t('visitor.allowed')} tone="good" />}
          {blocks.map((block) => (
            <Pill key={block.value} {...standingOf(block, t)} />
          ))}
        </Column>
      </RowContent>
    </Card>
  );
}
