import type { ConnectionStatus, Dashboard, Trouble } from '@clickweir/contract';
import { dayOf } from '@clickweir/contract/light';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toneOfTrouble } from '@/components/domains/health-look';
import { openSpike } from '@/components/ledger/address';
import { AskOwner } from '@/components/team/AskOwner';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { REMEDIES } from './remedies';

/** The answer to "is my money safe?": protected, or each trouble and the way to its remedy. */
export function ProtectionStatus({ dashboard: { health, troubles, account } }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: domainId, reportTimeZone } = useActiveDomain();
  const mayMend = useMay('updateDomain');
  const connections = useQuery('listConnections', { query: { domainId } }).data?.items ?? [];

  function causeOf(status: ConnectionStatus): string | undefined {
    const broken = connections.find((connection) => connection.status === status && connection.fault);
    return broken?.fault ? t(`connect.fault.${broken.fault}`, { platform: t(`ads.${broken.platform}`) }) : undefined;
  }

  /** Leaves out what has a banner or a card of its own on the Dashboard. */
  function describe(trouble: Trouble): string | undefined {
    if (trouble === 'unverified' || trouble === 'autoBlockOff') return undefined;
    if (trouble === 'connectionExpired') return causeOf('expired');
    if (trouble === 'accountProblem') return causeOf('error') ?? t('dashboard.troubles.accountProblem');
    // With two accounts it may be either, and their cards give each one's date.
    if (trouble === 'figuresStale' && account && connections.length === 1) {
      const facts = { platform: t(`ads.${account.platform}`), time: format.dateTime(account.lastSyncAt) };
      return t(account.lastSyncAt ? 'dashboard.figuresOld' : 'dashboard.figuresMissing', facts);
    }
    return t(`dashboard.troubles.${trouble}`);
  }

  function openRemedy(trouble: Trouble): void {
    if (trouble === 'fraudSpike') openSpike(dayOf(new Date(), reportTimeZone));
    else router.push(REMEDIES[trouble](domainId));
  }

  if (health === 'good') return <Notice tone="good" icon="shield-check" message={t('dashboard.protected')} />;
  const notices = troubles.map((trouble) => {
    const message = describe(trouble);
    const action = { label: t('dashboard.review'), onPress: () => openRemedy(trouble) };
    return !!message && <Notice key={trouble} tone={toneOfTrouble(trouble)} message={message} action={action} />;
  });
  return (
    <>
      {notices}
      {!mayMend && notices.some(Boolean) && <AskOwner text="access.askAbout" />}
    </>
  );
}
