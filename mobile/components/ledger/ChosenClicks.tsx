import { MAX_CHOSEN_CLICKS, type LedgerClick, type RouteQuery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { BulkActions } from '@/components/blocks/BulkActions';
import { useToast } from '@/components/ui/OverlayProvider';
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
  const toast = useToast();
  const { chosen } = selection;
  const file = useClicksFile({ ...query, ids: chosen.map(({ id }) => id).join() });
  const refuse = (): void => toast(t('ledger.tooManyChosen', { count: MAX_CHOSEN_CLICKS }), 'bad');
  const count = chosen.filter(({ verdict }) => verdict === 'valid').length;
  return (
    <BulkActions
      selection={selection}
      warning={count > 0 ? t('ledger.validChosen', { count }) : undefined}
      file={chosen.length > MAX_CHOSEN_CLICKS ? { ...file, save: refuse } : file}
    />
  );
}
