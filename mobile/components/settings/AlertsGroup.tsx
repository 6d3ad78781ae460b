import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { useAppSelector } from '@/store/hooks';

/** Pushes and the weekly mail. */
export function AlertsGroup(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { updateProfile } = useQueue();
  const isDenied = useAppSelector(
    ({ push: { permission }, preferences }) =>
      permission === 'blocked' || (permission === 'askable' && preferences.askedForPush),
  );
  return (
    <RowGroup title={t('notifications.title')}>
      <SwitchRow
        icon="bell"
        label={t('settings.alerts.push')}
        hint={t('settings.alerts.pushHint')}
        value={user.pushEnabled}
        onChange={(pushEnabled) => updateProfile({ pushEnabled })}
      />
      {isDenied && user.pushEnabled && (
        <SettingsRow
          icon="bell-off"
          tone="waiting"
          label={t('settings.alerts.denied')}
          hint={t('settings.alerts.deniedHint')}
          onPress={() => Linking.openSettings()}
        />
      )}
      <SwitchRow
        icon="mail"
        label={t('settings.alerts.digest')}
        hint={t('settings.alerts.digestHint')}
        value={user.weeklyDigest}
        onChange={(weeklyDigest) => updateProfile({ weeklyDigest })}
      />
    </RowGroup>
  );
}
