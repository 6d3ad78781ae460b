import type { Dashboard, Trouble } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toneOfTrouble } from '@/components/domains/health-look';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { REMEDIES } from './remedies';

/** These have a banner or a card of their own on the Dashboard. */
const SHOWN_ELSEWHERE = ['connectionExpired', 'unverified', 'autoBlockOff'] as const;
type ShownTrouble = Exclude<Trouble, (typeof SHOWN_ELSEWHERE)[number]>;

const isShown = (trouble: Trouble): trouble is ShownTrouble => !SHOWN_ELSEWHERE.some((other) => other === trouble);

/** The answer to "is my money safe?": protected, or each trouble and the way to its remedy. */
export function ProtectionStatus({ dashboard: { health, troubles, account } }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { setRange } = useRange();
  const { id: domainId } = useActiveDomain();
  const connections = useQuery('listConnections', { query: { domainId } }).data?.items ?? [];

  function describe(trouble: ShownTrouble): string {
    const refused = connections.find(({ status }) => status === 'error');
    if (trouble === 'accountProblem' && refused?.fault) {
      return t(`connect.fault.${refused.fault}`, { platform: t(`ads.${refused.platform}`) });
    }
    // With two accounts it may be either, and their cards give each one's date.
    if (trouble === 'figuresStale' && account && connections.length === 1) {
      const facts = { platform: t(`ads.${account.platform}`), time: format.dateTime(account.lastSyncAt) };
      return t(account.lastSyncAt ? 'dashboard.figuresOld' : 'dashboard.figuresMissing', facts);
    }
    return t(`dashboard.troubles.${trouble}`);
  }

  function openRemedy(trouble: Trouble): void {
    if (trouble === 'fraudSpike') setRange('today');
    router.push(REMEDIES[trouble](domainId));
  }

  if (health === 'good') return <Notice tone="good" icon="shield-check" message={t('dashboard.protected')} />;
  return troubles
    .filter(isShown)
    .map((trouble) => (
      <Notice
        key={trouble}
        tone={toneOfTrouble(trouble)}
        message={describe(trouble)}
        action={{ label: t('dashboard.review'), onPress: () => openRemedy(trouble) }}
      />
    ));
}
