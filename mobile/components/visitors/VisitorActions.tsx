import type { RouteBody, VisitorDetail } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAllow } from '@/components/blocks/useAllow';
import { goBack } from '@/components/layout/go-back';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

function AllowRow({ entry, ...row }: SettingsRowProps & { entry: RouteBody<'createAllowlistEntry'> }): ReactNode {
  const { run, isPending } = useAllow();
  return <SettingsRow icon="user-check" tone="good" {...row} loading={isPending} onPress={() => void run(entry)} />;
}

/** What else can be done with a visitor: allow it for good, block it more widely, or erase its data. */
export function VisitorActions({ visitor, onBlock }: { visitor: VisitorDetail; onBlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const erasing = useAnnouncedMutation('eraseVisitor');
  const { id, domainId, ip, deviceFingerprint, allowlistEntry } = visitor;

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
        <AllowRow
          entry={{ domainId, kind: 'ip', value: ip }}
          label={t('visitor.allow')}
          hint={t('visitor.allowHint')}
        />
      )}
      {!allowlistEntry && (
        <AllowRow
          entry={{ domainId, kind: 'device', value: deviceFingerprint }}
          icon="smartphone"
          label={t('visitor.allowDevice')}
          hint={t('visitor.allowDeviceHint')}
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
