import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { BlockSheet } from './BlockSheet';
import { useSyncWatch } from './useSyncWatch';

/** The sheet of a block that a notification names, wherever it lies in the list. */
export function LinkedBlock({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const input = { params: { id } };
  const { data: block, error } = useQuery('getBlock', input);
  useSyncWatch('getBlock', input, block && [block]);
  if (block) return <BlockSheet block={block} onClose={onClose} />;
  if (!error) return null;
  return (
    <Sheet visible title={t('blocks.title')} onClose={onClose}>
      {error.code === 'not_found' ? (
        <Notice message={t('blocks.gone')} />
      ) : (
        <Notice tone="bad" message={errorText(error)} />
      )}
    </Sheet>
  );
}
