import type { AdConnection } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { LeftBehindSheet } from '@/components/domains/LeftBehindSheet';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useConsent } from './useConsent';

/** Disconnects after asking. With a dead token it asks again, showing what would stay on the platform. */
export function DisconnectRow({ connection: { id, platform, domainId } }: { connection: AdConnection }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const consent = useConsent(platform, domainId);
  const { run, isPending, error, reset } = useMutation('disconnect');
  const label = t('connect.disconnect.action');

  async function disconnect(force: boolean): Promise<void> {
    const title = t('connect.disconnect.title', { platform: t(`ads.${platform}`) });
    const question = { title, message: t(`connect.${platform}.leaving`), confirmLabel: label, destructive: true };
    if (!force && !(await confirm(question))) return;
    const outcome = await run({ params: { id }, query: { force } });
    if (!outcome.ok && !outcome.error.problem?.leftBehind) toast(errorText(outcome.error), 'bad');
  }

  async function reconnect(): Promise<void> {
    reset();
    await consent.ask();
  }

  return (
    <>
      <SettingsRow destructive icon="unplug" label={label} loading={isPending} onPress={() => disconnect(false)} />
      <LeftBehindSheet
        leftBehind={error?.problem?.leftBehind}
        forceLabel={t('connect.disconnect.force')}
        loading={isPending}
        onForce={() => disconnect(true)}
        onReconnect={reconnect}
        onClose={reset}
      />
    </>
  );
}
