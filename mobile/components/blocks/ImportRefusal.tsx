import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

interface ImportRefusalProps {
  failure: Failure;
  onChooseColumn: (column: number) => void;
}

/** Why a list was not imported. When several columns hold addresses, it names them and lets the user choose. */
export function ImportRefusal({ failure, onChooseColumn }: ImportRefusalProps): ReactNode {
  const { t, errorText } = useTranslation();
  const columns = failure.problem?.columns;
  if (failure.code === 'too_large') return <Notice tone="bad" message={t('blockImport.tooLarge')} />;
  if (!columns) return <Notice tone="bad" message={errorText(failure)} />;
  return (
    <>
      <Notice tone="waiting" message={t('blockImport.whichColumn')} />
      <RowGroup>
        {columns.map(({ number, name }) => (
          <SettingsRow
            key={number}
            label={name}
            value={t('blockImport.column', { number })}
            onPress={() => onChooseColumn(number)}
          />
        ))}
      </RowGroup>
    </>
  );
}
