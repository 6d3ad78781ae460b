import type { Block } from '@clickweir/contract';
import { useState } from 'react';
import { useToast } from '@/components/ui/OverlayProvider';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';

interface NoteDraft {
  field: { value: string; onChangeText: (text: string) => void };
  isChanged: boolean;
  /** Sends or queues the note, if it has changed. */
  save: () => void;
}

/** A block's note while it is edited. Until the user types, it follows the stored one. */
export function useNoteDraft(block: Block): NoteDraft {
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useQueue();
  const [typed, setTyped] = useState<string>();
  const stored = block.note ?? '';
  const value = typed ?? stored;
  const isChanged = value.trim() !== stored;

  function save(): void {
    setTyped(undefined);
    if (!isChanged) return;
    queue.writeNote(block, value);
    toast(t('common.saved'));
  }

  return { field: { value, onChangeText: setTyped }, isChanged, save };
}
