import type { ActivityEntry } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { lookOf } from './activity-look';
import { wordAction, wordActor, wordDetail } from './activity-words';

/** One change: what was done, by whom and when. */
export function ActivityRow({ entry, onPress }: { entry: ActivityEntry; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = wordDetail(entry, t, format);
  return (
    <ListRow testID="activity" {...lookOf(entry.action)} title={wordAction(entry, t)} onPress={onPress}>
      {!!detail && (
        <Text variant="small" color="main">
          {detail}
        </Text>
      )}
      <Text variant="caption">{joinFacts(wordActor(entry, t), format.dateTime(entry.at))}</Text>
    </ListRow>
  );
}
