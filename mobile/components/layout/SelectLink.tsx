import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { TextLink } from '@/components/ui/TextLink';
import { space } from '@/constants/theme';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

interface SelectLinkProps<Item> {
  selection: Selection<Item>;
  hasMore: boolean;
  /** For a list that is narrowed first and then taken whole: selecting all is offered from the start. */
  offersAll?: boolean;
}

/** Starts selecting, and then selects every loaded row or none. */
export function SelectLink<Item>({ selection, hasMore, offersAll }: SelectLinkProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { isOn, selectable, chosen, set } = selection;
  const count = selectable.length;
  if (count === 0) return null;
  const all = hasMore ? t('blocks.select.loaded', { count }) : t('blocks.select.all');
  const hasAll = chosen.length === count;
  return (
    <Inline wrap gap="xl" style={styles.links}>
      {!isOn && <TextLink role="button" label={t('blocks.select.start')} onPress={() => set([])} />}
      {(isOn || offersAll) && (
        <TextLink
          role="button"
          label={hasAll ? t('blocks.select.none') : all}
          onPress={() => set(hasAll ? [] : selectable)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'flex-end', marginVertical: -space.sm },
});
