import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { LOCALES } from '@/generated/constants';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/i18n';

/** The language of the app, and of the mail and pushes that the server sends. */
export function LanguageGroup(): ReactNode {
  const { t, locale: current } = useTranslation();
  const { updateProfile } = useQueue();
  return (
    <RowGroup title={t('settings.language')}>
      {LOCALES.map((locale) => (
        <SettingsRow
          key={locale}
          icon="languages"
          tone={locale === current ? 'accent' : 'neutral'}
          label={LANGUAGE_NAMES[locale]}
          selected={locale === current}
          onPress={() => updateProfile({ locale })}
        />
      ))}
    </RowGroup>
  );
}
