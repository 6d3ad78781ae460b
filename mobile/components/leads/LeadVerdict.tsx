import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Pill } from '@/components/ui/Pill';
import { RowContent } from '@/components/ui/RowContent';
import { RISK_TONES, riskOf } from '@/components/ui/ScoreBadge';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { LIKELY_FAKE_LEAD } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import { labelPill, type Triaged } from './lead-look';

/** Who it is, what the score says, and what the user has said. */
export function LeadVerdict({ lead }: { lead: Triaged }): ReactNode {
  const { t } = useTranslation();
  const score = { score: lead.fraudScore, threshold: LIKELY_FAKE_LEAD };
  const risk = riskOf(score);
  return (
    <Card testID="lead-verdict">
      <RowContent leading={<ScoreRing {...score} />}>
        <Column gap="xs">
          <Text variant="heading">{lead.name ?? t('leads.unnamed')}</Text>
          <Text variant="label" color={RISK_TONES[risk]}>
            {t(`lead.risk.${risk}`)}
          </Text>
          <Pill {...labelPill(lead, t)} />
        </Column>
      </RowContent>
    </Card>
  );
}
