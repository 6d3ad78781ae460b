import { useMemo, useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { labelOfZone, zoneOptions } from './zone-options';

/** Shows a domain's time zone, and opens the list of all of them. */
export function TimeZoneRow({ zone, onChange }: { zone: string; onChange: (zone: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const format = useFormat();
  const options = useMemo(() => (isOpen ? zoneOptions(format) : []), [isOpen, format]);
  const title = t('domains.form.timeZone');

  function pick(picked: string): void {
    onChange(picked);
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup footer={t('domains.form.timeZoneHint')}>
        <SettingsRow icon="clock" label={title} value={labelOfZone(zone)} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <PickerSheet title={title} options={options} chosen={[zone]} onPick={pick} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
