import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Explains figures that are late although the connection works. A broken one's card gives its own cause. */
export function LateFigures({ domainId }: { domainId: string }): ReactNode {
  const { t } = useTranslation();
  const troubles = useQuery('getDomainHealth', { params: { id: domainId } }).data?.troubles ?? [];
  const isBroken = troubles.includes('connectionExpired') || troubles.includes('accountProblem');
  if (isBroken || !troubles.includes('figuresStale')) return null;
  return <Notice tone="waiting" title={t('domains.troubles.figuresStale')} message={t('connect.lateFigures')} />;
}
