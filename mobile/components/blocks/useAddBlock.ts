import type { RouteBody } from '@clickweir/contract';
import { useToast } from '@/components/ui/OverlayProvider';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

/** Sends or queues a block, and says which. It resolves to the server's refusal, if there is one. */
export function useAddBlock(): (block: RouteBody<'createBlock'>) => Promise<Failure | undefined> {
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useQueue();
  return async (block) => {
    const result = await queue.block(block);
    if (result.status === 'refused') return result.error;
    toast(t(`blocks.${result.status}`), result.status === 'sent' ? 'good' : 'waiting');
    return undefined;
  };
}
