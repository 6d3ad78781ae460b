import { fillPath } from '@clickweir/contract/light';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SERVER_PAGE } from '@/generated/constants';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';
import { nameOfServer, serverUrl } from '@/services/server-url';

/** Gives the link that opens the phone app with this server's address filled in. */
export function PhoneLinkRow(): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isOpen, setIsOpen] = useState(false);
  const link = `${String(Constants.expoConfig?.scheme)}:/${fillPath(SERVER_PAGE, { query: { address: serverUrl() } })}`;
  const buttons = (
    <>
      <Button icon="smartphone" label={t('server.phone.open')} onPress={() => void openURL(link)} />
      <Button variant="secondary" icon="copy" label={t('server.phone.copy')} onPress={() => void copy(link)} />
    </>
  );
  return (
    <>
      <SettingsRow
        icon="smartphone"
        label={t('server.phone.label')}
        hint={t('server.phone.hint')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('server.phone.label')} footer={buttons} onClose={() => setIsOpen(false)}>
        <Text color="secondary">{t('server.phone.lead', { name: nameOfServer(serverUrl()) })}</Text>
        <Code>{link}</Code>
      </Sheet>
    </>
  );
}
