import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { EXCLUSION_SLOTS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Says how much of an import does not reach Google for now, and why. */
export function ImportWaiting({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { id: domainId, autoBlock } = useActiveDomain();
  const { data: slots } = useQuery('getSlots', { query: { domainId } });
  if (slots?.connected === false) return <Notice tone="waiting" message={t('blockImport.notConnected')} />;
  if (count === 0) return null;

  const { limit, keptForAuto } = EXCLUSION_SLOTS;
  const kept = autoBlock ? ` ${t('blockImport.waiting.keptForAuto', { kept: keptForAuto })}` : '';
  return (
    <Notice
      tone="waiting"
      title={t('blockImport.waiting.title', { count })}
      message={t('blockImport.waiting.message', { limit }) + kept}
    />
  );
}
