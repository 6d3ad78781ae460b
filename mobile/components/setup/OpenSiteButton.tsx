import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/useTranslation';
import { siteUrl } from '@/i18n/hostname';

/** Opens the user's site, which sends a visit if the snippet works. */
export function OpenSiteButton({ hostname }: { hostname: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="secondary"
      icon="external-link"
      label={t('setup.verify.openSite')}
      onPress={() => Linking.openURL(siteUrl(hostname))}
    />
  );
}
