import type { VisitorListItem } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { BulkActions } from '@/components/blocks/BulkActions';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useSaveFile } from '@/hooks/useSaveFile';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

/** Blocks, allows or exports the selected visitors. */
export function ChosenVisitors({ selection }: { selection: Selection<VisitorListItem> }): ReactNode {
  const { t } = useTranslation();
  const { chosen } = selection;
  const query = { domainId: useActiveDomain().id, ids: chosen.map(({ id }) => id).join() };
  const file = useSaveFile({ route: 'exportVisitors', input: { query }, fileName: 'selected-visitors.csv' });
  const count = chosen.filter(({ fakeClicks }) => fakeClicks === 0).length;
  return (
    <BulkActions
      selection={selection}
      warning={count > 0 ? t('visitors.honestChosen', { count }) : undefined}
      file={file}
      tooMany="visitors.tooManyChosen"
    />
  );
}
