import type { VisitorDetail } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';

/** Block, or Unblock, which lifts every block that covers the visitor. */
export function BlockButton({ visitor, onBlock }: { visitor: VisitorDetail; onBlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useQueue();
  const standing = visitor.blocks.filter(({ syncState }) => syncState !== 'removing');

  async function unblock(): Promise<void> {
    const range = standing.find(({ kind }) => kind === 'range');
    const question = range && {
      title: t('visitor.unblockRange.title'),
      message: t('visitor.unblockRange.message', { value: range.value }),
      confirmLabel: t('blocks.unblock'),
    };
    if (question && !(await confirm(question))) return;
    for (const block of standing) queue.unblock(block);
  }

  if (standing.length === 0) return <Button variant="danger" icon="ban" label={t('visitor.block')} onPress={onBlock} />;
  return <Button variant="secondary" label={t('blocks.unblock')} onPress={() => void unblock()} />;
}
