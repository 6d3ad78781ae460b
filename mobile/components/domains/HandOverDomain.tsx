import type { Domain, Member } from '@clickweir/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { useMutation } from '@/hooks/useMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

function MembersSheet({ domain: { id, hostname }, onClose }: { domain: Domain; onClose: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const members = usePagedQuery('listMembers', { query: {} });
  const { run, isPending, error } = useMutation('handOverDomain');
  const candidates = members.items.filter(
    ({ status, domainIds }) => status === 'active' && (domainIds?.includes(id) ?? true),
  );

  async function handTo({ id: memberId, email }: Member): Promise<void> {
    const isSure = await confirm({
      title: t('domains.handOver.title', { hostname }),
      message: t('domains.handOver.message', { email }),
      confirmLabel: t('domains.handOver.confirm'),
      destructive: true,
    });
    if (!isSure || !(await run({ params: { id }, body: { memberId } })).ok) return;
    onClose();
    toast(t('domains.handOver.done', { email, hostname }));
  }

  function invite(): void {
    onClose();
    router.push({ pathname: '/team/invite', params: { domainId: id } });
  }

  const rows = candidates.map((member) => (
    <SettingsRow
      key={member.id}
      icon="user"
      label={member.email}
      hint={t(`roles.${member.role}`)}
      disabled={isPending}
      onPress={() => handTo(member)}
    />
  ));
  return (
    <Sheet
      visible
      title={t('domains.handOver.action')}
      footer={<Button variant="secondary" label={t('team.invite.title')} onPress={invite} />}
      onClose={onClose}
    >
      {error && <Notice tone="bad" message={errorText(error)} />}
      <QueryView query={members} skeleton={<SkeletonRows count={2} />}>
        {() => (rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Notice message={t('domains.handOver.nobody')} />)}
      </QueryView>
      {members.hasMore && <TextLink role="button" label={t('ui.showMore')} onPress={members.loadMore} />}
    </Sheet>
  );
}

/** Makes one of a domain's members its owner, after asking. */
export function HandOverDomain({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="users"
          label={t('domains.handOver.action')}
          hint={t('domains.handOver.hint')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <MembersSheet domain={domain} onClose={() => setIsOpen(false)} />}
    </>
  );
}
