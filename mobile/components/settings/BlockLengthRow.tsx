import type { Domain } from '@clickweir/contract';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

const USUAL_DAYS = [1, 7, 14, 30, 90, 365];

/** How long an auto block lasts. */
export function BlockLengthRow({ domain: { id, blockDays } }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const mayChange = useMay('updateDomain', id);
  const { run, isPending } = useAnnouncedMutation('updateDomain');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.protection.blockLength');

  async function choose(days: number): Promise<void> {
    setIsOpen(false);
    await run({ params: { id }, body: { blockDays: days } });
  }

  return (
    <>
      <SettingsRow
        icon="timer"
        tone="info"
        label={title}
        hint={t('settings.protection.blockLengthHint')}
        value={t('units.days', { count: blockDays })}
        loading={isPending}
        onPress={mayChange ? () => setIsOpen(true) : undefined}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup footer={t('settings.protection.blockLengthNote')}>
          {sortBy(uniq([...USUAL_DAYS, blockDays])).map((days) => (
            <SettingsRow
              key={days}
              label={t('units.days', { count: days })}
              selected={days === blockDays}
              onPress={() => choose(days)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
