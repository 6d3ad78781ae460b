import type { LedgerClick, RouteQuery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { BulkActions } from '@/components/blocks/BulkActions';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';
import { useClicksFile } from './useClicksFile';

interface ChosenClicksProps {
  selection: Selection<LedgerClick>;
  query: RouteQuery<'exportClicks'>;
}

/** Blocks, allows or exports the selected clicks. */
export function ChosenClicks({ selection, query }: ChosenClicksProps): ReactNode {
  const { t } = useTranslation();
  const { chosen } = selection;
  const file = useClicksFile({ ...query, ids: chosen.map(({ id }) => id).join() });
  const count = chosen.filter(({ verdict }) => verdict === 'valid').length;
  return (
    <BulkActions
      selection={selection}
      warning={count > 0 ? t('ledger.validChosen', { count }) : undefined}
      file={file}
      tooMany="ledger.tooManyChosen"
    />
  );
}
