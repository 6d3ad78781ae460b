import type { MetaProtection } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { META_AUDIENCE_DAYS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';
import { protectionLook } from './protection-look';

/** Either way every ad set is edited, so the switch says what follows and asks first. */
export function ProtectionSwitch({ protection }: { protection: MetaProtection }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const domainId = useActiveDomain().id;
  const { run, isPending } = useAnnouncedMutation('updateMetaProtection');
  const maySwitch = useMay('updateMetaProtection');

  async function flip(wanted: boolean): Promise<void> {
    const question = wanted ? 'meta.protection.askOn' : 'meta.protection.askOff';
    const isSure = await confirm({
      title: t(`${question}.title`),
      message: t(`${question}.message`, { days: META_AUDIENCE_DAYS }),
      confirmLabel: t(`${question}.confirm`),
      destructive: !wanted,
    });
    if (isSure) await run({ body: { domainId, enabled: wanted } });
  }

  return (
    <SwitchRow
      {...protectionLook(protection, t)}
      label={t('meta.protection.switch')}
      value={protection.enabled}
      disabled={isPending}
      onChange={maySwitch ? flip : undefined}
    />
  );
}
