import type { Block } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useQueue } from '@/hooks/useQueue';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

/** The foot of the list while blocks are being selected. */
export function SelectionButtons({ selection: { chosen, end } }: { selection: Selection<Block> }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useQueue();
  const count = chosen.length;

  async function unblock(): Promise<void> {
    const question = { title: t('blocks.select.title', { count }), message: t('blocks.select.message') };
    if (!(await confirm({ ...question, confirmLabel: t('blocks.unblock'), destructive: true }))) return;
    queue.unblockMany(chosen);
    end();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="lock-open"
        label={count > 0 ? t('blocks.select.unblock', { count }) : t('blocks.unblock')}
        disabled={count === 0}
        onPress={() => void unblock()}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={end} />
    </>
  );
}
