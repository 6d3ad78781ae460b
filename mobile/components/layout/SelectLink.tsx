import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { space } from '@/constants/theme';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

/** Starts selecting, and then selects every loaded row or none. */
export function SelectLink<Item>({ selection, hasMore }: { selection: Selection<Item>; hasMore: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isOn, selectable, chosen, set } = selection;
  const count = selectable.length;
  if (count === 0) return null;
  const action: Action =
    isOn && chosen.length < count
      ? {
          label: hasMore ? t('blocks.select.loaded', { count }) : t('blocks.select.all'),
          onPress: () => set(selectable),
        }
      : { label: t(isOn ? 'blocks.select.none' : 'blocks.select.start'), onPress: () => set([]) };
  return <TextLink {...action} role="button" style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
