import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { LIKELY_FAKE_LEAD } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { labelPill, type Triaged } from './lead-look';

/** Who sent what and when, with its label and its score. */
export function LeadRow({ lead, about, href }: { lead: Triaged; about: string; href: Href }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      testID="lead"
      leading={<ScoreBadge score={lead.fraudScore} threshold={LIKELY_FAKE_LEAD} />}
      title={lead.name ?? t('leads.unnamed')}
      subtitle={joinFacts(about, format.relative(lead.receivedAt))}
      trailing={<Pill {...labelPill(lead, t)} />}
      onPress={() => router.push(href)}
    />
  );
}
