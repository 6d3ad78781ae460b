import type { RouteBody } from '@clickweir/contract';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Asks, undoes an import, and then calls `onUndone`. */
export function useUndoImport(onUndone: () => void): {
  run: (body: RouteBody<'undoImport'>) => Promise<void>;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const undoing = useAnnouncedMutation('undoImport');

  async function run(body: RouteBody<'undoImport'>): Promise<void> {
    const agreed = await confirm({
      title: t('blockImport.undo.title'),
      message: t('blockImport.undo.message'),
      confirmLabel: t('blockImport.undo.confirm'),
      destructive: true,
    });
    if (agreed && (await undoing.run({ body }, t('blockImport.undo.done')))) onUndone();
  }

  return { run, isPending: undoing.isPending };
}
