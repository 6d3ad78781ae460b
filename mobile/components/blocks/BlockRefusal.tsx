import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

/** Why a block was not added. It names what stands in the way, and offers to keep an auto block for good. */
export function BlockRefusal({ failure, onResolved }: { failure: Failure; onResolved: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const keeping = useMutation('makeBlockPermanent');
  const { block, allowlistEntry } = failure.problem ?? {};

  async function keep(id: string): Promise<void> {
    if (!(await keeping.run({ params: { id } })).ok) return;
    toast(t('blocks.madePermanent'));
    onResolved();
  }

  if (allowlistEntry) return <Notice tone="bad" message={t('blocks.onAllowlist', { value: allowlistEntry.value })} />;
  if (!block) return <Notice tone="bad" message={errorText(failure)} />;
  return (
    <>
      <Notice tone="waiting" message={t(`blocks.duplicate.${block.source}`, { value: block.value })} />
      {keeping.error && <Notice tone="bad" message={errorText(keeping.error)} />}
      {block.source === 'auto' && (
        <Button
          variant="secondary"
          icon="pin"
          label={t('blocks.makePermanent')}
          loading={keeping.isPending}
          onPress={() => void keep(block.id)}
        />
      )}
    </>
  );
}
