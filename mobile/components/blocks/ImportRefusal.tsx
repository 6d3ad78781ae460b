import type { RouteQuery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

export type ColumnChoice = Pick<RouteQuery<'importBlocks'>, 'column' | 'columns'>;

interface ImportRefusalProps {
  failure: Failure;
  onChoose: (choice: ColumnChoice) => void;
}

/** Why a list was not imported. When several columns hold addresses, it names them and lets the user choose. */
export function ImportRefusal({ failure, onChoose }: ImportRefusalProps): ReactNode {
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
            label={t('blockImport.column', { number })}
            value={name === String(number) ? undefined : name}
            onPress={() => onChoose({ column: number })}
          />
        ))}
        <SettingsRow label={t('blockImport.columns.all')} onPress={() => onChoose({ columns: 'all' })} />
        {columns.length === 2 && (
          <SettingsRow label={t('blockImport.columns.range')} onPress={() => onChoose({ columns: 'range' })} />
        )}
      </RowGroup>
    </>
  );
}
