import type { LeadDetail } from '@clickweir/contract';
import { networkName } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** Where and when a lead came from. */
export function LeadFacts({ lead }: { lead: LeadDetail }): ReactNode {
  const { t, locale } = useTranslation();
  const format = useFormat();
  return (
    <Facts
      title={t('lead.facts.title')}
      facts={[
        [t('lead.facts.form'), lead.formName],
        [t('ledger.campaign'), lead.campaignName],
        [
          t('lead.facts.source'),
          joinFacts(lead.source && networkName(lead.source, locale), lead.organic && t('lead.facts.organic')),
        ],
        [t('lead.facts.received'), format.dateTime(lead.receivedAt)],
        [t('lead.facts.id'), lead.externalId],
      ]}
    />
  );
}
