import type { VisitorDetail } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';

/** Block, or Unblock, which lifts every block that covers the visitor, and asks first unless that is one auto block. */
export function BlockButton({ visitor, onBlock }: { visitor: VisitorDetail; onBlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useQueue();
  const { isGuarding, guard } = useDoubleTapGuard();
  const live = visitor.blocks.filter(({ syncState }) => syncState !== 'removing');

  async function unblock(): Promise<void> {
    const losses = live
      .filter(({ kind, source }) => kind === 'range' || source === 'manual')
      .map(({ kind, value }) => t(`visitor.unblockAsk.${kind}`, { value }));
    const question = { title: t('visitor.unblockAsk.title'), message: losses.join('\n\n') };
    if (losses.length > 0 && !(await confirm({ ...question, confirmLabel: t('blocks.unblock') }))) return;
    guard();
    for (const block of live) queue.unblock(block);
  }

  if (live.length > 0) return <Button variant="secondary" label={t('blocks.unblock')} onPress={() => void unblock()} />;
  return <Button variant="danger" icon="ban" label={t('visitor.block')} disabled={isGuarding} onPress={onBlock} />;
}
