import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { searchOptions, type Searchable } from '@/i18n/search';

const MAX_SHOWN = 30;

export interface PickerOption extends Searchable {
  value: string;
  hint?: string;
  leading?: ReactNode;
}

interface PickerSheetProps {
  title: string;
  options: PickerOption[];
  chosen: string[];
  multiple?: boolean;
  onPick: (value: string) => void;
  /** Done was pressed. Without this it only closes the sheet. */
  onDone?: () => void;
  onClose: () => void;
}

/** A choice from a long list, with a search box. What was chosen when it opened stands first. */
export function PickerSheet({
  title,
  options,
  chosen,
  multiple,
  onPick,
  onDone,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosenAtFirst] = useState(chosen);
  const found = searchOptions(options, search);
  const [first, rest] = partition(found, ({ value }) => chosenAtFirst.includes(value));
  const hidden = rest.length - MAX_SHOWN;

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onDone ?? onClose} />}
    >
      <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      <RowGroup footer={hidden > 0 ? t('common.moreBySearch', { count: hidden }) : undefined}>
        {found.length === 0 && <SettingsRow label={t('ui.noMatch')} />}
        {[...first, ...rest.slice(0, MAX_SHOWN)].map(({ value, otherNames, ...row }) => (
          <SettingsRow
            key={value}
            {...row}
            multiple={multiple}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
