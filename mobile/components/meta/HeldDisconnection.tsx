import type { AdConnection } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { AdSetRow } from './AdSetRow';
import { RetryButton } from './RetryButton';
import { WHILE_META_WORKS } from './useMetaStatus';

interface HeldDisconnectionProps {
  connection: AdConnection;
  /** What is shown while nothing holds it up. */
  children: ReactNode;
}

/** The ad sets that a disconnection waits on, and the two ways on from there. */
export function HeldDisconnection({ connection: { id, domainId }, children }: HeldDisconnectionProps): ReactNode {
  const { t } = useTranslation();
  const adSets = usePagedQuery('listMetaAdSets', { query: { domainId } }, WHILE_META_WORKS);
  const status = useQuery('getMetaStatus', { query: { domainId } }, WHILE_META_WORKS);
  const { run, isPending } = useAnnouncedMutation('disconnect');
  const [isForced, setForced] = useState(false);
  const hasFailed = status.data?.protection.state === 'failed';
  const stuck = adSets.items.filter(({ state }) => hasFailed || state === 'refused');
  if ((stuck.length === 0 && !hasFailed) || isForced) return children;
  return (
    <>
      <Notice
        tone="waiting"
        title={t('meta.leaving.title')}
        message={t(stuck.length > 0 ? 'meta.leaving.message' : 'meta.leaving.failing')}
      />
      {stuck.map((adSet) => (
        <AdSetRow key={adSet.id} adSet={adSet} />
      ))}
      <RetryButton label={t('meta.protection.retry')} />
      <May route="disconnect" otherwise={<AskOwner />}>
        <Button
          variant="danger"
          label={t('connect.disconnect.force')}
          loading={isPending}
          onPress={async () => setForced(await run({ params: { id }, query: { force: true } }))}
        />
      </May>
    </>
  );
}
