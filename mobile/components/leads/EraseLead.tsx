import type { RouteInput } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/go-back';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

const KINDS = {
  eraseLead: { kind: 'lead', list: '/leads' },
  eraseConversion: { kind: 'conversion', list: '/conversions' },
} as const;

/** Erases a lead or a conversion after asking. */
export function EraseLead<Name extends keyof typeof KINDS>({
  route,
  input,
}: {
  route: Name;
  input: RouteInput<Name>;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isPending } = useAnnouncedMutation(route);
  const { kind, list } = KINDS[route];

  async function erase(): Promise<void> {
    const isSure = await confirm({
      title: t(`${kind}.erase.title`),
      message: t(`${kind}.erase.message`),
      confirmLabel: t('lead.erase.confirm'),
      destructive: true,
    });
    if (isSure && (await run(input, t(`${kind}.erase.done`)))) goBack(list);
  }

  return (
    <RowGroup>
      <SettingsRow destructive icon="trash" label={t(`${kind}.erase.label`)} loading={isPending} onPress={erase} />
    </RowGroup>
  );
}
