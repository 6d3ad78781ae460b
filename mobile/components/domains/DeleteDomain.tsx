import type { Domain } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useDomains } from '@/hooks/useDomains';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { LeftBehindSheet } from './LeftBehindSheet';

/** Deletes a domain after asking. With a dead connection it asks again, showing what would be left behind. */
export function DeleteDomain({ domain: { id, hostname } }: { domain: Domain }): ReactNode {
  const { t, errorText } = useTranslation();
  const { activate } = useDomains();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, isPending, error, reset } = useMutation('deleteDomain');

  async function remove(force: boolean): Promise<void> {
    const outcome = await run({ params: { id }, query: { force } });
    if (outcome.ok) toast(t('domains.remove.done', { hostname }));
    else if (!outcome.error.problem?.leftBehind) toast(errorText(outcome.error), 'bad');
  }

  async function ask(): Promise<void> {
    const question = { title: t('domains.remove.title', { hostname }), message: t('domains.remove.message') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) await remove(false);
  }

  function reconnect(): void {
    reset();
    activate(id);
    router.push('/connect');
  }

  return (
    <>
      <RowGroup>
        <SettingsRow destructive icon="trash" label={t('domains.remove.action')} loading={isPending} onPress={ask} />
      </RowGroup>
      <LeftBehindSheet
        leftBehind={error?.problem?.leftBehind}
        forceLabel={t('domains.remove.force')}
        loading={isPending}
        onForce={() => remove(true)}
        onReconnect={reconnect}
        onClose={reset}
      />
    </>
  );
}
