import { useState, type ReactNode } from 'react';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppStore } from '@/store/hooks';
import { deleteAccount } from '@/store/session/actions';

/** Signing out and deleting the account. Both ask first. */
export function LeaveGroup(): ReactNode {
  const { t, errorText } = useTranslation();
  const store = useAppStore();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const toast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function remove(): Promise<void> {
    const question = { title: t('settings.remove.title'), message: t('settings.remove.message') };
    if (!(await confirm({ ...question, confirmLabel: t('settings.remove.confirm'), destructive: true }))) return;
    setIsDeleting(true);
    const outcome = await store.run(deleteAccount);
    setIsDeleting(false);
    if (!outcome.ok) toast(errorText(outcome.error), 'bad');
  }

  return (
    <RowGroup>
      <SettingsRow destructive icon="log-out" label={t('settings.signOut.action')} onPress={signOut} />
      <SettingsRow destructive icon="trash" label={t('settings.remove.action')} loading={isDeleting} onPress={remove} />
    </RowGroup>
  );
}
