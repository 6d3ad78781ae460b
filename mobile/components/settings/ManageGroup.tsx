import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOwnDomains } from '@/components/team/useOwnDomains';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useDomains } from '@/hooks/useDomains';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

const PLACES = [
  { name: 'accounts', icon: 'plug', path: '/connect' },
  { name: 'blocked', icon: 'ban', path: '/blocked' },
  { name: 'allowlist', icon: 'user-check', path: '/allowlist' },
  { name: 'check', icon: 'search', path: '/check' },
  { name: 'team', icon: 'users', path: '/team' },
] as const;

/** The ways to the screens that manage a domain and who works on it. */
export function ManageGroup(): ReactNode {
  const { t } = useTranslation();
  const count = useDomains().domains.length;
  const isOwner = useOwnDomains().length > 0;
  const mayAddDomains = useMay('createDomain');
  return (
    <RowGroup title={t('settings.manage.title')}>
      <SettingsRow
        icon="globe"
        label={t('domains.title')}
        hint={t('domains.count', { count })}
        onPress={() => router.push('/domains')}
      />
      {isOwner && mayAddDomains && (
        <SettingsRow
          icon="list-checks"
          label={t('defaults.title')}
          hint={t('defaults.hint')}
          onPress={() => router.push('/defaults')}
        />
      )}
      <SettingsRow
        icon="code"
        label={t('install.title')}
        hint={t('install.hint')}
        onPress={() => router.push('/install')}
      />
      {PLACES.map(({ name, icon, path }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`settings.manage.${name}`)}
          hint={t(`settings.manage.${name}Hint`)}
          onPress={() => router.push(path)}
        />
      ))}
      <SettingsRow
        icon="clock"
        label={t('activity.title')}
        hint={t('activity.hint')}
        onPress={() => router.push('/activity')}
      />
      {isOwner && (
        <SettingsRow
          icon="link"
          label={t('integrations.title')}
          hint={t('integrations.hint')}
          onPress={() => router.push('/integrations')}
        />
      )}
    </RowGroup>
  );
}
