import type { ReactNode } from 'react';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';
import { useAllDomains, useDomainCount } from './useAllDomains';

const LABELS = {
  blocks: { add: 'allDomains.blockEverywhere', remove: 'allDomains.unblockEverywhere' },
  placements: { add: 'allDomains.excludeEverywhere', remove: 'allDomains.undoEverywhere' },
} as const;
const ICONS = { add: 'ban', remove: 'lock-open' } as const;

interface AllDomainsRowsProps {
  list: keyof typeof LABELS;
  value: string;
  onDone: () => void;
}

/** Extends a block or a placement's exclusion to all of the owner's domains, or takes it back from all. */
export function AllDomainsRows({ list, value, onDone }: AllDomainsRowsProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const domainId = useActiveDomain().id;
  const count = useDomainCount();
  const changes = { add: useAllDomains('addToAllDomains'), remove: useAllDomains('removeFromAllDomains') };
  if (count < 2) return null;

  async function change(action: keyof typeof changes): Promise<void> {
    const label = t(LABELS[list][action], { count });
    if (!(await confirm({ title: `${label}?`, message: value, confirmLabel: t('common.continue') }))) return;
    await changes[action].run(value, { domainId, list, value });
    onDone();
  }

  return (
    <RowGroup>
      {(['add', 'remove'] as const).map((action) => (
        <SettingsRow
          key={action}
          icon={ICONS[action]}
          label={t(LABELS[list][action], { count })}
          loading={changes[action].isPending}
          onPress={() => void change(action)}
        />
      ))}
    </RowGroup>
  );
}
