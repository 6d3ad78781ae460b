import type { Block } from '@clickweir/contract';
import { reasonTitle } from '@clickweir/contract/reasons';
import type { ReactNode } from 'react';
import { joinFacts, unbroken } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import { KIND_ICONS, SYNC_TONES } from './block-look';

interface BlockRowProps {
  block: Block;
  /** Given while blocks are being selected. */
  selected?: boolean;
  onPress: () => void;
}

/** A block, where it came from and how far it has got. A swipe unblocks it, and a tap opens or selects it. */
export function BlockRow({ block, selected, onPress }: BlockRowProps): ReactNode {
  const { t, locale } = useTranslation();
  const format = useFormat();
  const queue = useQueue();
  const mayUnblock = useMay('deleteBlock', block.domainId);
  const { id, kind, value, source, reason, note, syncState, syncReason, createdAt, expiresAt } = block;
  const when = unbroken(format.relative(expiresAt ?? createdAt));
  const subtitle = joinFacts(t(`blocks.source.${source}`), expiresAt ? t('blocks.ends', { when }) : when);
  return (
    <SwipeRow
      itemId={id}
      icon="lock-open"
      label={t('blocks.unblock')}
      enabled={mayUnblock && syncState !== 'removing' && selected === undefined}
      onAction={() => queue.unblock(block)}
      onPress={onPress}
    >
      {(press) => (
        <ListRow
          testID="block"
          icon={KIND_ICONS[kind]}
          selected={selected}
          title={value}
          subtitle={subtitle}
          trailing={<Pill label={t(`blocks.state.${syncState}`)} tone={SYNC_TONES[syncState]} />}
          onPress={press}
        >
          {!!note && (
            <Text variant="caption" color="main">
              {note}
            </Text>
          )}
          {!!reason && <Text variant="caption">{reasonTitle(reason, locale)}</Text>}
          {syncReason && (
            <Text variant="caption" color={SYNC_TONES[syncState]}>
              {t(`blocks.syncReason.${syncReason}.title`)}
            </Text>
          )}
        </ListRow>
      )}
    </SwipeRow>
  );
}
