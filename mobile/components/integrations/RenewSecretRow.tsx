import { useState, type ReactNode } from 'react';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { ShownOnce } from '@/components/ui/ShownOnce';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Replaces a webhook's secret, and shows the new one once. */
export function RenewSecretRow({ id }: { id: string }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, isPending } = useMutation('renewWebhookSecret');
  const [secret, setSecret] = useState<string>();
  const title = t('webhooks.secret.renew');

  async function renew(): Promise<void> {
    if (!(await confirm({ title, message: t('webhooks.secret.renewWarning'), confirmLabel: title }))) return;
    const outcome = await run({ params: { id } });
    if (outcome.ok) setSecret(outcome.data.secret);
    else toast(errorText(outcome.error), 'bad');
  }

  return (
    <>
      <SettingsRow icon="key-round" label={title} loading={isPending} onPress={() => void renew()} />
      {secret && (
        <Sheet visible title={title} onClose={() => setSecret(undefined)}>
          <Text color="secondary">{t('webhooks.secret.intro')}</Text>
          <ShownOnce secret={secret} copyLabel={t('webhooks.secret.copy')} />
        </Sheet>
      )}
    </>
  );
}
