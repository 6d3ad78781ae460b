import type { ReportAccount, Trouble } from '@clickweir/contract';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { TROUBLES_READ } from '@/store/selectors';

const CHECK_EVERY_MS = 30_000;

/** The other troubles have a banner or a card of their own on the Dashboard. */
const REMEDIES = {
  trackerQuiet: (id) => `/domains/${id}`,
  syncFailed: () => '/blocked',
  proxyMisconfigured: (id) => `/domains/${id}`,
  fraudSpike: () => '/ledger',
  quotaSpent: () => '/blocked',
} satisfies Partial<Record<Trouble, (domainId: string) => Href>>;

const hasRemedy = (trouble: Trouble): trouble is keyof typeof REMEDIES => trouble in REMEDIES;

/** The answer to "is my money safe?" in one line: protected, or the worst trouble and the way to it. */
export function ProtectionStatus({ account }: { account: ReportAccount | null }): ReactNode {
  const { t } = useTranslation();
  const { id } = useActiveDomain();
  const overview = useQuery(TROUBLES_READ.name, TROUBLES_READ.input, { everyMs: CHECK_EVERY_MS });
  const troubles = overview.data?.items.find(({ domainId }) => domainId === id)?.troubles;
  const trouble = troubles?.find(hasRemedy);

  function warn(message: string, href: Href): ReactNode {
    return (
      <Notice
        tone="waiting"
        message={message}
        action={{ label: t('dashboard.review'), onPress: () => router.push(href) }}
      />
    );
  }

  if (account?.status === 'error') return warn(t('dashboard.accountFault'), '/connect');
  if (trouble) return warn(t(`dashboard.troubles.${trouble}`), REMEDIES[trouble](id));
  if (troubles?.length !== 0 || account?.status !== 'connected') return null;
  return <Notice tone="good" icon="shield-check" message={t('dashboard.protected')} />;
}
