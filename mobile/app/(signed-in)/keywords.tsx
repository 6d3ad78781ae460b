import type { KeywordSort, KeywordStat } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { openLedger } from '@/components/ledger/address';
import { fraudBar } from '@/components/reports/fraud-facts';
import { NothingYet } from '@/components/reports/NothingYet';
import { RangeChips } from '@/components/reports/RangeChips';
import { RankedBar } from '@/components/reports/RankedBar';
import { SortBar, WORST_FIRST } from '@/components/reports/SortBar';
import { useFraudColumns } from '@/components/reports/useFraudColumns';
import { useRowNames } from '@/components/reports/useRowNames';
import type { Sorting, TableColumn } from '@/components/table/columns';
import { NoMatch } from '@/components/ui/NoMatch';
import { SearchField } from '@/components/ui/SearchField';
import { Toolbar } from '@/components/ui/Toolbar';
import { Touchable } from '@/components/ui/Touchable';
import { space, surfaces } from '@/constants/theme';
import { KEYWORD_SORTS } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useSearch } from '@/hooks/useSearch';
import { useTranslation } from '@/hooks/useTranslation';

const openClicks = ({ keyword }: KeywordStat): void => openLedger({ keyword });

export default function KeywordsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useRowNames('keyword');
  const { q, field } = useSearch();
  const [sorting, setSorting] = useState<Sorting<KeywordSort>>(WORST_FIRST);
  const query = usePagedQuery('listKeywords', { query: { ...useReportScope(), ...sorting, q } });
  const isWide = useIsWide();
  const columns: TableColumn<KeywordStat, KeywordSort>[] = [
    { title: t('metrics.keyword'), kind: 'words', sort: 'keyword', cell: ({ keyword }) => nameOf(keyword).name },
    {
      title: t('metrics.costMicros'),
      kind: 'amount',
      cell: (row) => format.money(row.costMicros, query.data?.currency),
    },
    ...useFraudColumns((row: KeywordStat) => row),
  ];
  return (
    <Screen fill title={t('keywords.title')} back="/dashboard" domainSwitcher scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <Toolbar>
              <RangeChips />
              <SearchField label={t('keywords.search')} {...field} />
            </Toolbar>
            {!isWide && <SortBar keys={KEYWORD_SORTS} value={sorting} onChange={setSorting} />}
          </>
        }
        renderItem={(row) => (
          <Touchable testID="keyword" onPress={() => openClicks(row)} style={styles.row}>
            <RankedBar {...nameOf(row.keyword)} {...fraudBar(row, t, format)} />
          </Touchable>
        )}
        table={{
          label: t('keywords.title'),
          columns,
          sorting,
          onSort: setSorting,
          rowTestID: 'keyword',
          onOpen: openClicks,
        }}
        empty={
          q ? (
            <NoMatch />
          ) : (
            <NothingYet icon="tag" title={t('keywords.empty.title')} message={t('keywords.empty.message')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.row, padding: space.md },
});
