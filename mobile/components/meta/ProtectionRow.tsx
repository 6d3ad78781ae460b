import type { MetaProtection } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { protectionLook } from './protection-look';

/** The state of protection, and the way to its screen. */
export function ProtectionRow({ protection }: { protection: MetaProtection }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      {...protectionLook(protection, t)}
      label={t('meta.protection.title')}
      onPress={() => router.push('/meta/protection')}
    />
  );
}
