import type { Invitation } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenDomain } from '@/components/domains/useOpenDomain';
import { openDashboard } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';
import { refreshDomains } from '@/store/access/refresh-domains';
import { useAppStore } from '@/store/hooks';
import { selectDomains } from '@/store/selectors';

interface InvitationButtonsProps {
  invitation: Invitation;
  onDeclined?: () => void;
}

/** Accepts an invitation and opens what it shares, or declines it after asking. */
export function InvitationButtons({ invitation, onDeclined }: InvitationButtonsProps): ReactNode {
  const { id, ownerEmail: owner, hostnames } = invitation;
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const openDomain = useOpenDomain();
  const accepting = useAnnouncedMutation('acceptInvitation');
  const declining = useAnnouncedMutation('declineInvitation');
  const button = { disabled: accepting.isPending || declining.isPending, style: styles.button };

  async function accept(): Promise<void> {
    if (!(await accepting.run({ params: { id } }, t('invitation.accepted', { owner })))) return;
    await store.run(refreshDomains);
    const named = hostnames.map(readableHostname);
    const shared = selectDomains(store.getState())?.find(
      ({ ownerEmail, hostname }) => ownerEmail === owner && named.includes(hostname),
    );
    if (shared) openDomain(shared.id);
    else openDashboard();
  }

  async function decline(): Promise<void> {
    const question = { title: t('invitation.declineTitle'), message: t('invitation.declineMessage', { owner }) };
    if (!(await confirm({ ...question, confirmLabel: t('invitation.decline'), destructive: true }))) return;
    if (await declining.run({ params: { id } })) onDeclined?.();
  }

  return (
    <Inline wrap>
      <Button {...button} label={t('invitation.accept')} loading={accepting.isPending} onPress={accept} />
      <Button
        {...button}
        variant="secondary"
        label={t('invitation.decline')}
        loading={declining.isPending}
        onPress={decline}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
