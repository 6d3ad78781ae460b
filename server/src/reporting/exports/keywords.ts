import { NO_KEYWORD, OTHER_VALUES, type DaySpan, type KeywordStat } from '@clickweir/contract';
import { chunk, round } from 'lodash-es';
import { ROWS_PER_READ } from '../../core/db/chunks';
import type { Dependencies } from '../../core/dependencies';
import { findAccount } from '../../protection/connections/ad-accounts';
import { readList } from '../../protection/rollups/lists';
import { withKeywordCosts } from '../figures/keywords';
import type { Columns } from './csv';
import { say } from './words';

type PricedKeyword = KeywordStat & { currency: string | null };

export const KEYWORD_COLUMNS: Columns<PricedKeyword> = {
  keyword: ({ keyword }, locale) =>
    keyword === NO_KEYWORD || keyword === OTHER_VALUES ? say(keyword, locale) : keyword,
  adClicks: ({ adClicks }) => adClicks,
  fakeClicks: ({ fakeClicks }) => fakeClicks,
  fraudRate: ({ fraudRate }) => fraudRate && round(fraudRate, 1),
  cost: ({ costMicros }) => costMicros && round(costMicros / 1e6, 2),
  currency: ({ currency }) => currency,
};

/** The list is bounded, and is read at once: its order shifts as clicks arrive, so pages could repeat a keyword. */
export async function* keywordChunks(
  deps: Dependencies,
  domainId: string,
  span: DaySpan,
): AsyncGenerator<PricedKeyword[]> {
  const order = { having: 'adClicks', sort: 'fakeClicks', descending: true, limit: Infinity } as const;
  const listed = await readList(deps, { domainId, dimension: 'keyword', span, ...order });
  const currency = (await findAccount(deps, domainId, 'google'))?.currency ?? null;
  for (const some of chunk(listed, ROWS_PER_READ)) {
    const rows = some.map(({ row }) => row);
    yield (await withKeywordCosts(deps, domainId, span, rows)).map((stat) => ({ ...stat, currency }));
  }
}
