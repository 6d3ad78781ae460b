import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { TestPushRow } from './TestPushRow';
import { usePhonePushes } from './usePhonePushes';

/** Pushes, alerts by mail and the weekly digest. */
export function AlertsGroup(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { updateProfile } = useQueue();
  const { isRegistered, obstacle, refusal } = usePhonePushes();
  return (
    <RowGroup title={t('notifications.title')}>
      <SwitchRow
        icon="bell"
        label={t('settings.alerts.push')}
        hint={t('settings.alerts.pushHint')}
        value={user.pushEnabled && !obstacle}
        onChange={obstacle?.clear ?? ((pushEnabled) => updateProfile({ pushEnabled }))}
      />
      {obstacle && (
        <SettingsRow
          icon="bell-off"
          tone="waiting"
          label={t(`settings.alerts.${obstacle.name}`)}
          hint={t(`settings.alerts.${obstacle.name}Hint`)}
          onPress={obstacle.clear}
        />
      )}
      {refusal && (
        <SettingsRow
          icon="circle-alert"
          tone="bad"
          label={t('settings.alerts.refused')}
          hint={t('settings.alerts.refusedHint', refusal)}
        />
      )}
      {isRegistered && !obstacle && <TestPushRow />}
      <SettingsRow
        icon="mail"
        label={t('alertMail.title')}
        hint={t('alertMail.hint')}
        onPress={() => router.push('/alert-mail')}
      />
      <SwitchRow
        icon="calendar"
        label={t('settings.alerts.digest')}
        hint={t('settings.alerts.digestHint')}
        value={user.weeklyDigest}
        onChange={(weeklyDigest) => updateProfile({ weeklyDigest })}
      />
    </RowGroup>
  );
}
