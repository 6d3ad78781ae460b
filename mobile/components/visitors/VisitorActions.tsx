import type { VisitorDetail } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/go-back';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** What else can be done with a visitor: allow it for good, block it more widely, or erase its data. */
export function VisitorActions({ visitor, onBlock }: { visitor: VisitorDetail; onBlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const allowing = useAnnouncedMutation('createAllowlistEntry');
  const erasing = useAnnouncedMutation('eraseVisitor');
  const { id, domainId, ip: value, allowlistEntry } = visitor;

  function allow(): void {
    void allowing.run({ body: { domainId, kind: 'ip', value } }, t('allowlist.added', { value }));
  }

  async function erase(): Promise<void> {
    const question = {
      title: t('visitor.erase.title'),
      message: t('visitor.erase.message'),
      confirmLabel: t('visitor.erase.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await erasing.run({ params: { id }, query: { domainId } }, t('visitor.erase.done'))) goBack('/visitors');
  }

  return (
    <RowGroup title={t('settings.manage.title')}>
      {allowlistEntry ? (
        <SettingsRow
          icon="user-check"
          tone="good"
          label={t('allowlist.title')}
          hint={t('visitor.allowedBy', { value: allowlistEntry.value })}
          onPress={() => router.push('/allowlist')}
        />
      ) : (
        <SettingsRow
          icon="user-check"
          tone="good"
          label={t('visitor.allow')}
          hint={t('visitor.allowHint')}
          loading={allowing.isPending}
          onPress={allow}
        />
      )}
      {visitor.blocked && (
        <SettingsRow
          icon="ban"
          tone="waiting"
          label={t('visitor.blockMore')}
          hint={t('visitor.blockMoreHint')}
          onPress={onBlock}
        />
      )}
      <SettingsRow
        destructive
        icon="trash"
        label={t('visitor.erase.label')}
        hint={t('visitor.erase.hint')}
        loading={erasing.isPending}
        onPress={() => void erase()}
      />
    </RowGroup>
  );
}
