import type { BreakdownRow, DaySpan, KeywordRow, KeywordStat } from '@clickweir/contract';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { IS_CHOSEN } from '../../protection/connections/prices';

export function asKeywordRow({ value, visits, ...figures }: BreakdownRow): KeywordRow {
  return { keyword: value, ...figures };
}

/** Adds what Google says that each keyword cost in the domain's campaigns. */
export async function withKeywordCosts(
  { db }: Dependencies,
  domainId: string,
  { from, to }: DaySpan,
  rows: BreakdownRow[],
): Promise<KeywordStat[]> {
  const costs = await select<{ keyword: string; micros: number }>(
    db,
    `select keyword, sum(cost_micros)::bigint as micros from keyword_days
      where domain_id = $domainId and keyword = any($keywords::text[]) and day between $from and $to
        and ${IS_CHOSEN} group by 1`,
    { domainId, platform: 'google', from, to, keywords: rows.map(({ value }) => value) },
  );
  const costOf = new Map(costs.map(({ keyword, micros }) => [keyword, micros]));
  return rows.map((row) => ({ ...asKeywordRow(row), costMicros: costOf.get(row.value) ?? null }));
}
