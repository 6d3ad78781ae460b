import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';

// The rest are old aliases, and offsets whose sign is the reverse of what people expect.
const PLACE = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

const labelOf = (zone: string): string => zone.replaceAll('_', ' ');

/** Shows a domain's time zone, and opens the list of all of them. */
export function TimeZoneRow({ zone, onChange }: { zone: string; onChange: (zone: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('domains.form.timeZone');

  function pick(picked: string): void {
    onChange(picked);
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup footer={t('domains.form.timeZoneHint')}>
        <SettingsRow icon="clock" label={title} value={labelOf(zone)} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <PickerSheet
          title={title}
          options={moment.tz.names().flatMap((value) => (PLACE.test(value) ? { value, label: labelOf(value) } : []))}
          chosen={[zone]}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
