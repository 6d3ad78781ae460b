import type { AdSetState, MetaAdSet } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { RetryButton } from './RetryButton';

const TONES: Record<AdSetState, Tone> = {
  refused: 'bad',
  removed: 'neutral',
  removing: 'info',
  pending: 'waiting',
  protected: 'good',
};

/** Whether an ad set excludes the audience, or Meta's reason why not. */
export function AdSetRow({ adSet: { id, name, state, message } }: { adSet: MetaAdSet }): ReactNode {
  const { t } = useTranslation();
  const why = state === 'removed' ? t('meta.adSets.removedByHand') : message && t('meta.says', { message });
  return (
    <ListRow
      testID="ad-set"
      title={name}
      subtitle={why ?? undefined}
      trailing={<Pill label={t(`meta.adSets.states.${state}`)} tone={TONES[state]} />}
    >
      {state === 'removed' && (
        <RetryButton compact label={t('meta.adSets.protectAgain')} restore={[id]} style={styles.action} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginVertical: space.xs },
});
