import type { BlockKind, VisitorDetail } from '@clickweir/contract';
import { rangeAround } from '@clickweir/contract/light';
import { useState, type ReactNode } from 'react';
import { KIND_ICONS } from '@/components/blocks/block-look';
import { BlockRefusal } from '@/components/blocks/BlockRefusal';
import { NoteField } from '@/components/blocks/NoteField';
import { useAddBlock } from '@/components/blocks/useAddBlock';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { BLOCK_KINDS } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

/** Blocks a visitor by its address, the range around it, or its device. */
export function BlockChoices({ visitor, onClose }: { visitor: VisitorDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const addBlock = useAddBlock();
  const [note, setNote] = useState('');
  const [sending, setSending] = useState<BlockKind>();
  const [refusal, setRefusal] = useState<Failure>();
  const { domainId, ip, deviceFingerprint } = visitor;
  const values = { ip, range: rangeAround(ip, ip.includes(':') ? 64 : 24), device: deviceFingerprint };

  async function block(kind: BlockKind): Promise<void> {
    setSending(kind);
    const failure = await addBlock({ domainId, kind, value: values[kind], note });
    setSending(undefined);
    setRefusal(failure);
    if (!failure) onClose();
  }

  return (
    <Sheet visible title={t('visitor.blockHow')} onClose={onClose}>
      {refusal && <BlockRefusal failure={refusal} onResolved={onClose} />}
      <NoteField value={note} onChangeText={setNote} />
      <RowGroup>
        {BLOCK_KINDS.map((kind) => (
          <SettingsRow
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(`visitor.blockBy.${kind}`)}
            value={values[kind]}
            hint={t(`blocks.effect.${kind}`)}
            loading={sending === kind}
            disabled={sending !== undefined}
            onPress={() => void block(kind)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
