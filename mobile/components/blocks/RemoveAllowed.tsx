import type { AllowlistEntry } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { AllDomainsSwitch } from '@/components/all-domains/AllDomainsSwitch';
import { useAllDomains } from '@/components/all-domains/useAllDomains';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Asks before an entry leaves the allowlist, of this domain or of all. */
export function RemoveAllowed({ entry, onClose }: { entry: AllowlistEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const removal = useAnnouncedMutation('deleteAllowlistEntry');
  const everywhere = useAllDomains('removeFromAllDomains');
  const [isForAll, setIsForAll] = useState(false);
  const { id, domainId, kind, value } = entry;

  async function answer(confirmed: boolean): Promise<void> {
    onClose();
    if (!confirmed) return;
    if (isForAll) await everywhere.run(value, { domainId, list: 'allowlist', value });
    else await removal.run({ params: { id } });
  }

  return (
    <ConfirmSheet
      destructive
      title={t('allowlist.remove.title', { value })}
      message={t('allowlist.remove.message')}
      confirmLabel={t('allowlist.remove.confirm')}
      onAnswer={answer}
    >
      {kind !== 'device' && <AllDomainsSwitch value={isForAll} onChange={setIsForAll} />}
    </ConfirmSheet>
  );
}
