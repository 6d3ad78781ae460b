import type { AdConnection } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinFacts } from '@/components/ui/join-facts';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { accountNumber } from './connection-look';
import { pickerAddress } from './picker-address';

/** The chosen ad account, and the way to the picker. */
export function AccountRow({ connection }: { connection: AdConnection }): ReactNode {
  const { t } = useTranslation();
  const { platform, externalAccountId: id, accountName, currency, timeZone, status } = connection;
  const facts = id && joinFacts(accountNumber(platform, id), currency, timeZone?.replaceAll('_', ' '));
  const canList = connection.yours && (status === 'connected' || status === 'error');
  return (
    <SettingsRow
      icon="building"
      tone={id ? 'accent' : 'waiting'}
      label={accountName ?? t('connect.picker.title')}
      hint={facts ?? t('connect.noAccount')}
      onPress={canList ? () => router.push(pickerAddress(platform)) : undefined}
    />
  );
}
