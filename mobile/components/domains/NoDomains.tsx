import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { May } from '@/components/team/May';
import { MyInvitations } from '@/components/team/MyInvitations';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { REFRESH_EVERY_MS } from '@/store/reads/saga';

/** The only screen of a user without a domain: their invitations, and the way to a domain of their own. */
export function NoDomains(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const settings = <IconButton icon="settings" label={t('tabs.settings')} onPress={() => router.push('/account')} />;
  const nothingShared = (
    <EmptyState icon="users" title={t('access.noDomains.title')} message={t('access.noDomains.message', { email })} />
  );
  return (
    <Screen centered title={t('domains.title')} actions={settings}>
      <MyInvitations everyMs={REFRESH_EVERY_MS} />
      <May route="createDomain" otherwise={nothingShared}>
        <EmptyState
          icon="shield-check"
          title={t('domains.empty.title')}
          message={t('domains.empty.message')}
          action={{ label: t('domains.empty.action'), onPress: () => router.push('/setup') }}
        />
      </May>
    </Screen>
  );
}
