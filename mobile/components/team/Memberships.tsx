import type { Membership } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { Section } from '@/components/ui/Section';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { rolePill, wordHostnames } from './team-words';

function MembershipRow({ id, ownerEmail: owner, role, hostnames }: Membership): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isPending } = useAnnouncedMutation('leaveMembership');
  const label = t('team.leave.action');

  async function leave(): Promise<void> {
    const question = { title: t('team.leave.title'), message: t('team.leave.message', { owner }) };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) await run({ params: { id } });
  }

  return (
    <ListRow
      icon="users"
      title={owner}
      subtitle={wordHostnames(hostnames, t)}
      pills={[rolePill(role, t)]}
      trailing={
        <Button
          compact
          variant="secondary"
          label={label}
          aria-label={t('team.leave.named', { owner })}
          loading={isPending}
          onPress={leave}
        />
      }
    />
  );
}

/** The teams that the user belongs to, each with the way to leave it. */
export function Memberships(): ReactNode {
  const { t } = useTranslation();
  const { items, hasMore, loadMore } = usePagedQuery('listMemberships', { query: {} });
  if (items.length === 0) return null;
  return (
    <Section title={t('team.shared')} action={hasMore ? { label: t('ui.showMore'), onPress: loadMore } : undefined}>
      {items.map((membership) => (
        <MembershipRow key={membership.id} {...membership} />
      ))}
    </Section>
  );
}
