import type { Domain, SiteKind } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Share } from 'react-native';
import { LanguageChips } from '@/components/client-report/LanguageChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';
import { translationFor } from '@/i18n';
import { installMessage } from './install-message';

/** Passes the steps on to a developer, whose language need not be the user's. */
export function ShareSteps({ domain, kind }: { domain: Domain; kind: SiteKind }): ReactNode {
  const { t, locale } = useTranslation();
  const copy = useCopy();
  const [language, setLanguage] = useState(locale);
  const message = (): string => installMessage(translationFor(language).t, kind, domain);
  const copyAll = (): Promise<boolean> => copy(message(), t('install.share.copied'));

  async function send(): Promise<void> {
    try {
      await Share.share({ message: message() });
    } catch (error) {
      // Most desktop browsers have no share sheet. Those that have one throw when it is closed.
      const wasClosed = error instanceof Error && error.name === 'AbortError';
      if (!wasClosed) await copyAll();
    }
  }

  return (
    <Card title={t('install.share.title')}>
      <Text color="secondary">{t('install.share.hint')}</Text>
      <LanguageChips label={t('install.share.language')} value={language} onChange={setLanguage} />
      <Button compact variant="secondary" icon="send" label={t('install.share.send')} onPress={send} />
      <Button compact variant="secondary" icon="copy" label={t('install.share.copy')} onPress={copyAll} />
    </Card>
  );
}
