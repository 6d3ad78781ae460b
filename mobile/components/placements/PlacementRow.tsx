import type { Placement, PlacementKind } from '@clickweir/contract';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { SYNC_TONES } from '@/components/blocks/block-look';
import type { IconName } from '@/components/ui/Icon';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { placementFacts, usePlacementName, whySuspect } from './placement-words';

const ICONS: Record<PlacementKind, IconName> = { site: 'globe', app: 'smartphone', channel: 'tv', video: 'play' };

interface PlacementRowProps {
  placement: Placement;
  currency: string | null;
  /** Given while placements are being selected. */
  selected?: boolean;
  onPress: () => void;
}

/** A placement's figures and, for a suspect, why it is one. */
export function PlacementRow({ placement, currency, selected, onPress }: PlacementRowProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const nameOf = usePlacementName();
  const { kind, costMicros, suspicion, exclusion } = placement;
  const look =
    selected === undefined
      ? ({ icon: ICONS[kind ?? 'site'], tone: suspicion ? 'bad' : 'accent' } as const)
      : ({ role: 'checkbox', 'aria-checked': selected, leading: <Tick checked={selected} /> } as const);
  const pills = compact<PillProps>([
    suspicion && { label: t('placements.suspect'), tone: 'bad' },
    exclusion && { label: t(`placements.state.${exclusion.syncState}`), tone: SYNC_TONES[exclusion.syncState] },
  ]);
  return (
    <ListRow
      testID="placement"
      {...look}
      title={nameOf(placement)}
      subtitle={joinFacts(costMicros !== null && money(costMicros, currency), placementFacts(placement, t))}
      pills={pills}
      onPress={onPress}
    >
      {suspicion && <Text variant="small">{whySuspect(suspicion, t)}</Text>}
      {suspicion?.confirmed === false && (
        <Text variant="caption" color="waiting">
          {t('placements.report.short')}
        </Text>
      )}
    </ListRow>
  );
}
