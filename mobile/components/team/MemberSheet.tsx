import type { Member, RouteBody } from '@clickweir/contract';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n';
import type { Failure, Outcome } from '@/services/api';
import { DomainPicker } from './DomainPicker';
import { RolePicker } from './RolePicker';

/** Changes a member's role and domains, sends their invitation again, or ends either. */
export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useMutation('updateMember');
  const renewal = useMutation('inviteMember');
  const removal = useMutation('removeMember');
  // Only these are sent, so that what another device changed meanwhile stays.
  const [edits, setEdits] = useState<RouteBody<'updateMember'>>({});
  const [failure, setFailure] = useState<Failure>();
  const edited = { ...member, ...edits };
  const { id, email, status, role, domainIds } = edited;
  const ending = status === 'active' ? 'team.remove' : 'team.withdraw';
  const hasNoDomain = domainIds?.length === 0;

  function finish(outcome: Outcome<unknown>, done: TextKey): void {
    if (!outcome.ok) return setFailure(outcome.error);
    onClose();
    toast(t(done, { email }));
  }

  async function save(): Promise<void> {
    finish(await update.run({ params: { id }, body: edits }), 'common.saved');
  }

  async function renew(): Promise<void> {
    finish(await renewal.run({ body: { email, role, domainIds } }), 'team.invite.sent');
  }

  async function remove(): Promise<void> {
    const question = { title: t(`${ending}.title`), message: t(`${ending}.message`, { email }) };
    if (!(await confirm({ ...question, confirmLabel: t(`${ending}.confirm`), destructive: true }))) return;
    finish(await removal.run({ params: { id } }), `${ending}.done`);
  }

  const footer = (
    <>
      {failure && <Notice tone="bad" message={errorText(failure)} />}
      <Button
        label={t('common.save')}
        disabled={hasNoDomain || isEqual(edited, member)}
        loading={update.isPending}
        onPress={save}
      />
    </>
  );
  return (
    <Sheet visible title={email} footer={footer} onClose={onClose}>
      <RolePicker value={role} onChange={(picked) => setEdits({ ...edits, role: picked })} />
      <DomainPicker value={domainIds} onChange={(picked) => setEdits({ ...edits, domainIds: picked })} />
      <RowGroup>
        {status !== 'active' && (
          <SettingsRow
            icon="send"
            label={t('team.invite.again')}
            disabled={hasNoDomain}
            loading={renewal.isPending}
            onPress={renew}
          />
        )}
        <SettingsRow
          destructive
          icon="user-x"
          label={t(`${ending}.action`)}
          loading={removal.isPending}
          onPress={remove}
        />
      </RowGroup>
    </Sheet>
  );
}
