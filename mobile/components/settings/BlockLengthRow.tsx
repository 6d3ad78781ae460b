import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';

const USUAL_DAYS = [1, 7, 14, 30, 90, 365];

interface BlockLengthRowProps {
  value: number;
  onChange?: (days: number) => void;
  loading?: boolean;
}

/** How many days an auto block lasts. */
export function BlockLengthRow({ value: blockDays, onChange, loading }: BlockLengthRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.protection.blockLength');

  function choose(days: number): void {
    setIsOpen(false);
    onChange?.(days);
  }

  return (
    <>
      <SettingsRow
        icon="timer"
        tone="info"
        label={title}
        hint={t('settings.protection.blockLengthHint')}
        value={t('units.days', { count: blockDays })}
        loading={loading}
        onPress={onChange && (() => setIsOpen(true))}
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
