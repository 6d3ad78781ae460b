import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { Notice } from '@/components/ui/Notice';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { ShownOnce } from '@/components/ui/ShownOnce';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { apiPath } from '@/services/api-path';
import { serverUrl } from '@/services/server-url';

function NewKey({ domainId, serverKey }: { domainId: string; serverKey: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const url = `${serverUrl()}${apiPath('importLog', { query: { domainId } })}`;
  const post = `curl -sS --data-binary @- -H 'Authorization: Bearer ${serverKey}' '${url}'`;
  const command = `tail -n 20000 /var/log/nginx/access.log | gzip | ${post}`;
  return (
    <>
      <ShownOnce secret={serverKey} copyLabel={t('serverKey.copy')} />
      <Text color="secondary">{t('serverKey.command')}</Text>
      <Code>{command}</Code>
      <Button
        compact
        variant="secondary"
        icon="copy"
        label={t('serverKey.copyCommand')}
        onPress={() => copy(command)}
      />
    </>
  );
}

/** Makes or renews the domain's server key, and shows it once. */
export function ServerKeyRow({ domain: { id, hostname, serverKeyCreatedAt } }: { domain: Domain }): ReactNode {
  const { t, errorText } = useTranslation();
  const { dateTime } = useFormat();
  const { run, reset, isPending, error } = useMutation('renewServerKey');
  const mayRenew = useMay('renewServerKey', id);
  const [isOpen, setIsOpen] = useState(false);
  const [serverKey, setServerKey] = useState<string>();

  function open(): void {
    reset();
    setServerKey(undefined);
    setIsOpen(true);
  }

  async function renew(): Promise<void> {
    const outcome = await run({ params: { id } });
    if (!outcome.ok) return;
    setServerKey(outcome.data.serverKey);
    // The old key is gone, so the new one is shown even if the sheet was closed meanwhile.
    setIsOpen(true);
  }

  const hint = serverKeyCreatedAt
    ? t('serverKey.created', { time: dateTime(serverKeyCreatedAt) })
    : t('serverKey.none');
  const action = t(serverKeyCreatedAt ? 'serverKey.renew' : 'serverKey.create');
  return (
    <>
      <SettingsRow icon="key-round" label={t('serverKey.title')} hint={hint} onPress={mayRenew ? open : undefined} />
      <Sheet
        visible={isOpen}
        title={t('serverKey.title')}
        onClose={() => setIsOpen(false)}
        footer={serverKey ? undefined : <Button label={action} loading={isPending} onPress={renew} />}
      >
        {serverKey ? (
          <NewKey domainId={id} serverKey={serverKey} />
        ) : (
          <>
            <Text color="secondary">{t('serverKey.intro', { hostname })}</Text>
            {serverKeyCreatedAt && <Notice tone="waiting" message={t('serverKey.renewWarning')} />}
            {error && <Notice tone="bad" message={errorText(error)} />}
          </>
        )}
      </Sheet>
    </>
  );
}
