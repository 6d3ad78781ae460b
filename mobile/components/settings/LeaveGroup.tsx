import { useState, type ReactNode } from 'react';
import { wordHostnames } from '@/components/team/team-words';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useDomains } from '@/hooks/useDomains';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslation } from '@/hooks/useTranslation';
import type { Outcome } from '@/services/api';
import { callApi } from '@/store/call-api';
import { useAppStore } from '@/store/hooks';
import { deleteAccount } from '@/store/session/actions';

/** Signing out and deleting the account. Both ask first. */
export function LeaveGroup(): ReactNode {
  const { t, errorText } = useTranslation();
  const store = useAppStore();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const toast = useToast();
  const roles = useDomains().domains.map(({ role }) => role);
  const isMember = roles.some((role) => role !== 'owner');
  const isOnlyMember = isMember && !roles.includes('owner');
  const [isDeleting, setIsDeleting] = useState(false);

  /** Asks first, naming everyone who would lose access. */
  async function askAndDelete(): Promise<Outcome<unknown>> {
    const preview = await store.run(() => callApi({ name: 'previewAccountDeletion', input: {} }));
    if (!preview.ok) return preview;
    const people = preview.data.members.map(({ email, hostnames }) => `${email} (${wordHostnames(hostnames, t)})`);
    const losses = [t('settings.remove.members', { count: people.length }), ...people].join('\n');
    const paragraphs = [
      ...(isOnlyMember ? [] : [t('settings.remove.message')]),
      ...(isMember ? [t('settings.remove.shared')] : []),
      ...(people.length > 0 ? [losses, t('settings.remove.handOver')] : []),
    ];
    const question = { title: t('settings.remove.title'), message: paragraphs.join('\n\n') };
    const confirmLabel = t(isOnlyMember ? 'settings.remove.action' : 'settings.remove.confirm');
    const isSure = await confirm({ ...question, confirmLabel, destructive: true });
    return isSure ? store.run(deleteAccount) : preview;
  }

  async function remove(): Promise<void> {
    setIsDeleting(true);
    const outcome = await askAndDelete();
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
