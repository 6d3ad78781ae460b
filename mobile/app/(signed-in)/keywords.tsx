import { KEYWORD_SORTS, type KeywordSort } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { fraudBar } from '@/components/reports/fraud-facts';
import { NothingYet } from '@/components/reports/NothingYet';
import { RangeChips } from '@/components/reports/RangeChips';
import { RankedBar } from '@/components/reports/RankedBar';
import { SortBar, WORST_FIRST, type Sorting } from '@/components/reports/SortBar';
import { useRowNames } from '@/components/reports/useRowNames';
import { NoMatch } from '@/components/ui/NoMatch';
import { SearchField } from '@/components/ui/SearchField';
import { space, surfaces } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useSearch } from '@/hooks/useSearch';
import { useTranslation } from '@/hooks/useTranslation';

export default function KeywordsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useRowNames('keyword');
  const { q, field } = useSearch();
  const [sorting, setSorting] = useState<Sorting<KeywordSort>>(WORST_FIRST);
  const query = usePagedQuery('listKeywords', { query: { ...useReportScope(), ...sorting, q } });
  return (
    <Screen title={t('keywords.title')} back="/dashboard" domainSwitcher scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <RangeChips />
            <SearchField label={t('keywords.search')} {...field} />
            <SortBar keys={KEYWORD_SORTS} value={sorting} onChange={setSorting} />
          </>
        }
        renderItem={(row) => (
          <View accessible testID="keyword" style={styles.row}>
            <RankedBar {...nameOf(row.keyword)} {...fraudBar(row, t, format)} />
          </View>
        )}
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
