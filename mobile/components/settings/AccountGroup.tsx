import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { canLock, confirmOwner } from '@/services/app-lock';
import { useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';

/** Who is signed in, their password, and the lock where the device can offer one. */
export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const { email, plan } = useUser();
  const dispatch = useDispatch();
  const isLockOn = useAppSelector(({ preferences }) => preferences.lockEnabled);
  const [offersLock, setOffersLock] = useState(isLockOn);

  useEffect(() => {
    void canLock().then((can) => can && setOffersLock(true));
  }, []);

  async function switchLock(lockEnabled: boolean): Promise<void> {
    if (await confirmOwner(t('settings.account.lock'))) dispatch(preferencesChanged({ lockEnabled }));
  }

  return (
    <RowGroup title={t('settings.account.title')}>
      <SettingsRow icon="user" label={email} hint={t(`settings.account.plans.${plan}`)} />
      <SettingsRow
        icon="key-round"
        label={t('settings.account.changePassword')}
        onPress={() => router.push('/change-password')}
      />
      {offersLock && (
        <SwitchRow
          icon="fingerprint-pattern"
          label={t('settings.account.lock')}
          hint={t('settings.account.lockHint')}
          value={isLockOn}
          onChange={switchLock}
        />
      )}
    </RowGroup>
  );
}
