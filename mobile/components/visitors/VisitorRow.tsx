import type { Visitor } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Flag } from '@/components/ui/Flag';
import { joinFacts, unbroken } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { raisedFlags } from './flags';

/** An address, where it is, what stands out about it, and its score. */
export function VisitorRow({ visitor, threshold }: { visitor: Visitor; threshold: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, ip, country, city, isp, lastSeen, flags, blocked, riskScore } = visitor;
  const pills = raisedFlags(flags, t);
  if (blocked) pills.push({ label: t('visitors.blocked'), tone: 'bad' });
  return (
    <ListRow
      testID="visitor"
      leading={<Flag country={country} />}
      title={ip}
      subtitle={joinFacts(city ?? (country && format.country(country)), isp, unbroken(format.relative(lastSeen)))}
      pills={pills}
      accessory={<ScoreBadge score={riskScore} threshold={threshold} />}
      onPress={() => router.push(`/visitor/${id}`)}
    />
  );
}
