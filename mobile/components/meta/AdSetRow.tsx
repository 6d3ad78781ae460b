import type { AdSetState, MetaAdSet } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/colors';
import { useTranslation } from '@/hooks/useTranslation';

const TONES: Record<AdSetState, Tone> = {
  refused: 'bad',
  removed: 'neutral',
  removing: 'info',
  pending: 'waiting',
  protected: 'good',
};

/** Whether an ad set excludes the audience, or Meta's reason why not. */
export function AdSetRow({ adSet: { name, state, message } }: { adSet: MetaAdSet }): ReactNode {
  const { t } = useTranslation();
  const why = state === 'removed' ? t('meta.adSets.removedByHand') : message && t('meta.says', { message });
  return (
    <ListRow
      testID="ad-set"
      title={name}
      subtitle={why ?? undefined}
      trailing={<Pill label={t(`meta.adSets.states.${state}`)} tone={TONES[state]} />}
    />
  );
}
