import type { KeywordRow } from '@clickweir/contract';
import { StyleSheet } from 'react-native';
import type { TableColumn } from '@/components/table/columns';
import { Column } from '@/components/ui/Column';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

type FraudFigures = Omit<KeywordRow, 'keyword'>;

/** A table's ad clicks, fake clicks and fraud rate. */
export function useFraudColumns<Item>(
  figuresOf: (item: Item) => FraudFigures | undefined,
): TableColumn<Item, keyof FraudFigures>[] {
  const { t } = useTranslation();
  const { number, rate } = useFormat();
  const counts = (['adClicks', 'fakeClicks'] as const).map((sort) => ({
    title: t(`metrics.${sort}`),
    kind: 'figure' as const,
    sort,
    cell: (item: Item) => number(figuresOf(item)?.[sort]),
  }));
  return [
    ...counts,
    {
      title: t('metrics.fraudRate'),
      kind: 'figure',
      sort: 'fraudRate',
      cell: (item) => (
        <Column grow gap="hair" style={styles.rate}>
          <Text variant="small" color="main" align="right">
            {rate(figuresOf(item)?.fraudRate)}
          </Text>
          <Meter parts={[{ value: figuresOf(item)?.fraudRate ?? 0, tone: 'bad' }]} max={100} />
        </Column>
      ),
    },
  ];
}

const styles = StyleSheet.create({
  // Keeps the figure level with its neighbours, which have no bar.
  rate: { paddingTop: size.bar + space.hair, paddingLeft: space.lg },
});
