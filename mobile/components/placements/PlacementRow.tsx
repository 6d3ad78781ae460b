import type { Placement, PlacementKind, Suspicion } from '@clickweir/contract';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { SYNC_TONES } from '@/components/blocks/block-look';
import type { IconName } from '@/components/ui/Icon';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n';
import { placementFacts, usePlacementName, whySuspect } from './placement-words';

const ICONS: Record<PlacementKind, IconName> = { site: 'globe', app: 'smartphone', channel: 'tv', video: 'play' };

export function placementLook({ kind, suspicion }: Placement): { icon: IconName; tone: Tone } {
  return { icon: ICONS[kind ?? 'site'], tone: suspicion ? 'bad' : 'accent' };
}

export function placementPills({ suspicion, exclusion }: Placement, t: Translate): PillProps[] {
  return compact<PillProps>([
    suspicion && { label: t('placements.suspect'), tone: 'bad' },
    exclusion && { label: t(`placements.state.${exclusion.syncState}`), tone: SYNC_TONES[exclusion.syncState] },
  ]);
}

export function SuspicionLines(suspicion: Suspicion): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small">{whySuspect(suspicion, t)}</Text>
      {!suspicion.confirmed && (
        <Text variant="caption" color="waiting">
          {t('placements.report.short')}
        </Text>
      )}
    </>
  );
}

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
  const { costMicros, suspicion } = placement;
  return (
    <ListRow
      testID="placement"
      {...placementLook(placement)}
      selected={selected}
      title={nameOf(placement)}
      subtitle={joinFacts(costMicros !== null && money(costMicros, currency), placementFacts(placement, t))}
      pills={placementPills(placement, t)}
      onPress={onPress}
    >
      {suspicion && <SuspicionLines {...suspicion} />}
    </ListRow>
  );
}
