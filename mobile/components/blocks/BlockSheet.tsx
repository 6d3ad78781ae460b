import type { Block } from '@clickweir/contract';
import { reasonTitle } from '@clickweir/contract/reasons';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RelatedActivity } from '@/components/activity/RelatedActivity';
import { AllDomainsRows } from '@/components/all-domains/AllDomainsRows';
import { OutsideNotice } from '@/components/exclusions/OutsideNotice';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n';
import { MENDED_BY_CONNECTING, SYNC_TONES } from './block-look';
import { NoteField } from './NoteField';
import { useNoteDraft } from './useNoteDraft';
import { useUndoImport } from './useUndoImport';

function explanationOf({ kind, syncState, syncReason, importId }: Block): TextKey {
  if (importId && syncReason === 'no_slots') return 'blocks.importWaits';
  if (syncReason) return `blocks.syncReason.${syncReason}.message`;
  return kind === 'device' ? 'blocks.effect.device' : `blocks.stateMeans.${syncState}`;
}

/** One block: its state in words, and all that can be done with it. */
export function BlockSheet({ block, onClose }: { block: Block; onClose: () => void }): ReactNode {
  const { t, locale, errorText } = useTranslation();
  const format = useFormat();
  const queue = useQueue();
  const retry = useMutation('retryBlock');
  const keep = useMutation('makeBlockPermanent');
  const undo = useUndoImport(onClose);
  const note = useNoteDraft(block);
  const { id, domainId, source, syncState, syncReason, visitorId, importId } = block;
  const failure = retry.error ?? keep.error;
  const mayChange = useMay('updateBlock', domainId);
  const canChange = mayChange && syncState !== 'removing';
  const canKeep = canChange && source === 'auto';
  const canUndoImport = canChange && importId !== null;

  function close(): void {
    note.save();
    onClose();
  }
  const closeAnd = (then: () => void) => (): void => {
    close();
    then();
  };

  const unblock = (
    <Button
      variant="danger"
      icon="lock-open"
      label={t('blocks.unblock')}
      onPress={closeAnd(() => queue.unblock(block))}
    />
  );
  return (
    <Sheet visible title={block.value} footer={canChange && unblock} onClose={close}>
      {failure && <Notice tone="bad" message={errorText(failure)} />}
      <Notice tone={SYNC_TONES[syncState]} title={t(`blocks.state.${syncState}`)} message={t(explanationOf(block))} />
      {block.kind !== 'device' && <OutsideNotice value={block.value} onLeave={close} />}
      {MENDED_BY_CONNECTING.includes(block.syncReason) && (
        <May route="startGoogleConnection" otherwise={<AskOwner />}>
          <Button label={t('settings.manage.accounts')} onPress={closeAnd(() => router.push('/connect'))} />
        </May>
      )}
      {mayChange && (syncState === 'failed' || syncReason === 'platform_error') && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('common.retry')}
          loading={retry.isPending}
          onPress={() => void retry.run({ params: { id } })}
        />
      )}
      <Facts
        facts={[
          [t('blocks.sourceLabel'), t(`blocks.source.${source}`)],
          [t('blocks.reason'), block.reason && reasonTitle(block.reason, locale)],
          [t('blocks.addedAt'), format.dateTime(block.createdAt)],
          [t('blocks.endsAt'), block.expiresAt ? format.dateTime(block.expiresAt) : t('blocks.never')],
          [t('blocks.note.label'), !mayChange && block.note],
        ]}
      />
      {canChange && <NoteField {...note.field} onSubmitEditing={note.save} />}
      {canChange && note.isChanged && (
        <Button compact variant="secondary" label={t('blocks.note.save')} onPress={note.save} />
      )}
      {(canKeep || canUndoImport || visitorId !== null) && (
        <RowGroup>
          {visitorId !== null && (
            <SettingsRow
              icon="user"
              label={t('visitor.open')}
              onPress={closeAnd(() => router.push(`/visitor/${visitorId}`))}
            />
          )}
          {canKeep && (
            <SettingsRow
              icon="pin"
              tone="manual"
              label={t('blocks.makePermanent')}
              hint={t('blocks.permanentHint')}
              loading={keep.isPending}
              onPress={() => void keep.run({ params: { id } })}
            />
          )}
          {canUndoImport && (
            <SettingsRow
              destructive
              icon="trash"
              label={t('blockImport.undo.label')}
              hint={t('blockImport.undo.hint')}
              loading={undo.isPending}
              onPress={() => void undo.run({ domainId, importId })}
            />
          )}
        </RowGroup>
      )}
      {canChange && block.kind !== 'device' && <AllDomainsRows list="blocks" value={block.value} onDone={close} />}
      <RelatedActivity subjects={[block.value]} onLeave={close} />
    </Sheet>
  );
}
