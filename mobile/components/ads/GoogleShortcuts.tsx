import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';

/** What the Ads tab offers for Google alone. */
export function GoogleShortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SettingsRow
        icon="globe"
        label={t('placements.title')}
        hint={t('placements.hint')}
        onPress={() => router.push('/placements')}
      />
      <SettingsRow
        icon="shopping-cart"
        label={t('conversions.title')}
        hint={t('conversions.hint')}
        onPress={() => router.push('/conversions')}
      />
    </RowGroup>
  );
}
