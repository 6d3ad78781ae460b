import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { PhoneLinkRow } from '@/components/server/PhoneLinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { serverChoice } from '@/services/server-choice';
import { nameOfServer, serverUrl } from '@/services/server-url';

/** The server in use, the age of its network data, and the way to the credits. */
export function AboutGroup(): ReactNode {
  const { t } = useTranslation();
  const { relative, dayWithYear } = useFormat();
  const { data } = useQuery('getNetworkData', {}, { everyMs: null });
  const age = data?.listsUpdatedAt
    ? t('settings.about.listsUpdated', { when: relative(data.listsUpdatedAt) })
    : data && t('settings.about.builtIn', { date: dayWithYear(data.builtInAt) });
  return (
    <RowGroup title={t('settings.about.title')}>
      <SettingsRow
        icon="network"
        label={t('server.label')}
        hint={t('server.inUse', { name: nameOfServer(serverUrl()) })}
        onPress={serverChoice.openScreen}
      />
      {Platform.OS === 'web' && <PhoneLinkRow />}
      <SettingsRow icon="database" label={t('credits.title')} hint={age} onPress={() => router.push('/credits')} />
    </RowGroup>
  );
}
