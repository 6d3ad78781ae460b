import type { BreakdownSort, CampaignSort, KeywordSort } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Sorting } from '@/components/table/columns';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

type SortKey = KeywordSort | CampaignSort | Exclude<BreakdownSort, 'value'>;

export const WORST_FIRST = { sort: 'fakeClicks', order: 'desc' } as const;

interface SortBarProps<Key extends SortKey> {
  keys: readonly Key[];
  value: Sorting<Key>;
  onChange: (sorting: Sorting<Key>) => void;
}

const isName = (key: SortKey): boolean => key === 'keyword' || key === 'name';

/** Says how the list below is sorted, and changes the figure or the direction. */
export function SortBar<Key extends SortKey>({ keys, value: { sort, order }, onChange }: SortBarProps<Key>): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);

  function choose(key: Key): void {
    setChoosing(false);
    onChange({ sort: key, order: isName(key) ? 'asc' : 'desc' });
  }

  return (
    <Inline spread style={styles.bar}>
      <Touchable
        aria-label={`${t('ui.sortBy')}: ${t(`metrics.${sort as SortKey}`)}`}
        onPress={() => setChoosing(true)}
        style={styles.control}
      >
        <Text variant="label" color="accent">
          {t(`metrics.${sort as SortKey}`)}
        </Text>
        <Icon name="chevron-down" color="accent" size={size.iconSmall} />
      </Touchable>
      <Touchable onPress={() => onChange({ sort, order: order === 'asc' ? 'desc' : 'asc' })} style={styles.control}>
        <Text variant="label">{t(isName(sort) ? `ui.nameOrder.${order}` : `ui.figureOrder.${order}`)}</Text>
        <Icon name={order === 'asc' ? 'arrow-up' : 'arrow-down'} color="secondary" size={size.iconSmall} />
      </Touchable>
      <Sheet visible={choosing} title={t('ui.sortBy')} onClose={() => setChoosing(false)}>
        <RowGroup>
          {keys.map((key) => (
            <SettingsRow
              key={key}
              label={t(`metrics.${key as SortKey}`)}
              selected={key === sort}
              onPress={() => choose(key)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -space.sm },
  control: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
});
