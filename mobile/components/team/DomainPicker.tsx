import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { useOwnDomains } from './useOwnDomains';

interface DomainPickerProps {
  /** Null stands for all domains, later ones too. */
  value: string[] | null;
  onChange: (domainIds: string[] | null) => void;
}

/** All of the user's own domains, or some of them. */
export function DomainPicker({ value, onChange }: DomainPickerProps): ReactNode {
  const { t } = useTranslation();
  const domains = useOwnDomains();
  const [isPicking, setIsPicking] = useState(false);
  const chosen = domains.filter(({ id }) => value?.includes(id));
  const chosenIds = chosen.map(({ id }) => id);

  function startPicking(): void {
    // Closing the sheet without a choice must not leave every domain shared.
    onChange(chosenIds);
    setIsPicking(true);
  }

  return (
    <>
      <RowGroup title={t('domains.title')}>
        <SettingsRow
          icon="globe"
          tone={value ? 'neutral' : 'accent'}
          label={t('domains.picker.all')}
          hint={t('domains.picker.allHint')}
          selected={!value}
          onPress={() => onChange(null)}
        />
        <SettingsRow
          icon="list-checks"
          tone={value ? 'accent' : 'neutral'}
          label={t('domains.picker.some')}
          hint={chosen.map(({ hostname }) => hostname).join(', ') || t('domains.picker.someHint')}
          selected={!!value}
          onPress={startPicking}
        />
      </RowGroup>
      {value?.length === 0 && !isPicking && <Notice tone="waiting" message={t('domains.picker.required')} />}
      {isPicking && (
        <PickerSheet
          multiple
          title={t('domains.picker.some')}
          options={domains.map(({ id, displayName, hostname }) => ({
            value: id,
            label: displayName,
            hint: hostname,
            otherNames: [hostname],
          }))}
          chosen={chosenIds}
          onPick={(id) => onChange(xor(chosenIds, [id]))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
