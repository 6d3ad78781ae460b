import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnectAction } from '@/components/connect/useConnectAction';
import { joinFacts } from '@/components/ui/join-facts';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAsOf } from '@/hooks/useAsOf';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Asks the user to reconnect an ad account that no longer lets us in, and dates its last figures. */
export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const wordAsOf = useAsOf();
  const { id: domainId, ownerEmail: owner } = useActiveDomain();
  const reconnect = useConnectAction(t('ui.reconnect'));
  const { data } = useQuery('listConnections', { query: { domainId } });
  // That screen's cards say the same, and have the button.
  if (useRoute().name === 'connect/index') return null;
  const lapsed = data?.items.filter(({ status }) => status === 'expired' || status === 'revoked') ?? [];
  return lapsed.map(({ id, platform, lastSyncAt }) => (
    <Notice
      key={id}
      tone="bad"
      icon="unplug"
      message={joinFacts(
        t('ui.connectionExpired', { platform: t(`ads.${platform}`) }),
        lastSyncAt && wordAsOf(lastSyncAt),
        !reconnect && t('access.ask', { owner }),
      )}
      action={reconnect}
    />
  ));
}
