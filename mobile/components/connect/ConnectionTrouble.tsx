import type { AdConnection } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { needsMending, stageOf } from './connection-look';
import { useAccountCheck } from './useAccountCheck';
import type { Consent } from './useConsent';

/** What is wrong with a connection, and the way to put it right. */
export function ConnectionTrouble({ connection, consent }: { connection: AdConnection; consent: Consent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const check = useAccountCheck(connection, needsMending);
  const { platform, externalAccountId, fault, warnings, tokenExpiresAt } = connection;
  const named = { platform: t(`ads.${platform}`) };
  const stage = stageOf(connection);

  if (stage === 'expired' || stage === 'expiring') {
    return (
      <>
        <Notice
          tone={stage === 'expired' ? 'bad' : 'waiting'}
          message={t(fault ? `connect.fault.${fault}` : `connect.${stage}`, { date: format.date(tokenExpiresAt) })}
        />
        <May route="startGoogleConnection" otherwise={<AskOwner />}>
          <Button label={t('connect.reconnect', named)} loading={consent.isPending} onPress={consent.ask} />
        </May>
      </>
    );
  }

  const isUntagged = warnings.includes('auto_tagging_off');
  return (
    <>
      {fault && <Notice tone="bad" message={t(`connect.fault.${fault}`, named)} />}
      {isUntagged && (
        <Notice tone="waiting" title={t('connect.autoTagging.title')} message={t('connect.autoTagging.message')} />
      )}
      {needsMending(connection) && externalAccountId !== null && (
        <May route="chooseAdAccount" otherwise={<AskOwner />}>
          {connection.yours && <Button compact variant="secondary" icon="refresh-cw" {...check} />}
        </May>
      )}
    </>
  );
}
