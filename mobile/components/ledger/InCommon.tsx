import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryView } from '@/components/layout/QueryView';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Inline } from '@/components/ui/Inline';
import { Meter } from '@/components/ui/Meter';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { SUMMARY_LISTS } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useFilterWords } from './useFilterWords';
import type { Filtering } from './useLedgerFilter';

/** Less often than the list, as the server goes through every click of the period for it. */
const REFRESH_EVERY_MS = 30_000;
const ROWS_AT_FIRST = { narrow: 1, wide: 3 };

/** The top campaigns, placements, networks, ISPs and reasons of the listed clicks. Each narrows the list further. */
export function InCommon({ filtering, adClicks }: { filtering: Filtering; adClicks: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFilterWords();
  const query = useQuery('summarizeClicks', { query: filtering.query }, { everyMs: REFRESH_EVERY_MS });
  const [showsAll, setShowsAll] = useState(false);
  const atFirst = ROWS_AT_FIRST[useWindowDimensions().width > size.column ? 'wide' : 'narrow'];
  const lists = SUMMARY_LISTS.map((list) => ({ list, rows: query.data?.[list] ?? [] })).filter(
    ({ list, rows }) => rows.length > 0 && !filtering.filter[list],
  );
  const toggle = { label: t(showsAll ? 'ledger.showLess' : 'ui.showMore'), onPress: () => setShowsAll(!showsAll) };

  const cells = lists.map(({ list, rows }) => (
    <View key={list} role="group" aria-label={t(`ledger.filter.${list}`)}>
      <Text variant="caption">{t(`ledger.filter.${list}`)}</Text>
      {rows.slice(0, showsAll ? undefined : atFirst).map((row) => {
        const name = row.name ?? words[list](row.value);
        const parts = [
          { value: row.fakeClicks, tone: 'bad' as const },
          { value: row.adClicks - row.fakeClicks, tone: 'accent' as const },
        ];
        return (
          <Touchable
            key={row.value}
            aria-label={`${name}, ${fraudFacts(row, t)}`}
            onPress={() => filtering.change({ [list]: row.value })}
            style={styles.row}
          >
            <Inline spread>
              <Text variant="label" color="accent">
                {name}
              </Text>
              <Text variant="label" color="main" style={styles.count}>
                {format.number(row.adClicks)}
              </Text>
            </Inline>
            <Meter parts={parts} max={adClicks} />
          </Touchable>
        );
      })}
    </View>
  ));
  const skeleton = (
    <Loading>
      <Skeleton height={size.chart} />
    </Loading>
  );

  if (query.data && lists.length === 0) return null;
  return (
    <Card title={t('ledger.inCommon')} action={lists.some(({ rows }) => rows.length > atFirst) ? toggle : undefined}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <Grid aligned gap="md" inset={space.lg}>
            {cells}
          </Grid>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  count: { flexShrink: 0 },
});
