import type { BreakdownRow, RouteResponse } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/layout/QueryView';
import { filterOfRow, openLedger } from '@/components/ledger/address';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { BREAKDOWNS } from '@/generated/constants';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { RankedBar, type RankedBarProps } from './RankedBar';
import { useRowNames, type RankedList } from './useRowNames';

export const RANKING_PAGE_SIZE = 6;

interface RankingCardProps {
  list: Exclude<RankedList, 'keyword'>;
  query: PagedQuery<RouteResponse<'listBreakdown'>>;
  figuresOf: (row: BreakdownRow) => Omit<RankedBarProps, 'name'>;
  empty: string;
}

/** A ranking that loads by itself, and grows a page at a time. */
export function RankingCard({ list, query, figuresOf, empty }: RankingCardProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useRowNames(list);
  const title = t(`reports.lists.${list}`);
  const skeleton = (
    <Loading>
      <Skeleton height={size.bubble} />
      <Skeleton height={size.bubble} width="70%" />
      <Skeleton height={size.bubble} width="40%" />
    </Loading>
  );
  // The other lists count visits, which the ledger does not hold.
  const ofClicks = BREAKDOWNS.find((name) => name === list);
  const rows = (
    <Column role="list" aria-label={title}>
      {query.items.map((row) => {
        const bar = <RankedBar {...nameOf(row.value)} {...figuresOf(row)} />;
        return (
          <View key={row.value} accessible={!ofClicks} role="listitem">
            {ofClicks ? (
              <Touchable role="link" onPress={() => openLedger(filterOfRow(ofClicks, row.value))}>
                {bar}
              </Touchable>
            ) : (
              bar
            )}
          </View>
        );
      })}
    </Column>
  );
  return (
    <Card fill title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {({ items }) => (items.length > 0 ? rows : <Text variant="small">{empty}</Text>)}
      </QueryView>
      {query.hasMore && (
        <Button
          compact
          variant="plain"
          label={t('ui.showMore')}
          loading={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </Card>
  );
}
