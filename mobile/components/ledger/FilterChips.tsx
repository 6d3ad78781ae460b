import type { LedgerClick } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { useFilterWords, type ChipFilter } from './useFilterWords';
import type { Filtering } from './useLedgerFilter';

interface FilterChipsProps {
  filtering: Filtering;
  /** Any click that passes the filters. It has the campaign's name and the visitor's address. */
  example?: LedgerClick;
}

/** The filters in use. A tap removes one. */
export function FilterChips({ filtering: { filter, change }, example }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const words = useFilterWords();
  const inUse = (Object.keys(words) as ChipFilter[]).filter((name) => filter[name]);

  function wordValue(name: ChipFilter): string {
    const value = String(filter[name]);
    if (name === 'visitorId' && example?.visitorId === value) return example.ip;
    return (name === 'campaignId' && example?.campaignId === value && example.campaignName) || words[name](value);
  }

  if (inUse.length === 0) return null;
  return (
    <View role="group" aria-label={t('ledger.activeFilters')} style={styles.chips}>
      {inUse.map((name) => {
        const label = `${t(`ledger.filter.${name}`)}: ${wordValue(name)}`;
        return (
          <Touchable
            key={name}
            aria-label={t('ledger.removeFilter', { filter: label })}
            // An hour is one of its day's.
            onPress={() => change({ [name]: undefined, ...(name === 'day' && { hour: undefined }) })}
            style={styles.target}
          >
            <Inline gap="xs" style={styles.chip}>
              <Text variant="label" color="main">
                {label}
              </Text>
              <Icon name="x" size={size.iconSmall} />
            </Inline>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, maxWidth: '100%', marginVertical: -space.xs },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    backgroundColor: palette.primary,
  },
});
